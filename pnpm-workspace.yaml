packages:
  - apps/*
  - packages/*
  - e2e
  - bench
onlyBuiltDependencies:
  - esbuild
ignoredBuiltDependencies:
  - '@sentry/cli'

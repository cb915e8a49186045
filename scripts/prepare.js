// npm runs this before it packs the project or installs it from a git URL, and both need the build.
// pnpm runs it after every install, the one that `install` starts included, and needs nothing.
import { main } from './run.js';
import { build, install } from './workspace.js';

if (!process.env.npm_execpath?.match(/pnpm[^/\\]*$/)) {
  await main(() => {
    install();
    build();
  });
}

export const HELP = `Restaurant Ordering Queue: the server and its web console.

Usage
  roq                           Serve, and start again after a crash
  roq --no-restart              Serve in one process, under a service manager
  roq backup [FILE]             Save every record and photo; works while serving
  roq restore FILE              Load a backup into an empty database
  roq restore FILE --replace    Replace the present data, saving a backup of it first
  roq --version
  roq --help

Settings are environment variables
  PORT, HOST                    Where to listen (4000, 127.0.0.1). HOST=0.0.0.0 lets other devices in
  DATA_DIR                      The embedded database (your user's data folder)
  BACKUP_DIR                    Where backups go (DATA_DIR/backups). Best on another disk
  DATABASE_URL                  Use PostgreSQL 15 or later in place of the embedded database
  PUBLIC_URL                    The address that people open, for links and passkeys
  SMTP_URL, MAIL_FROM           How mail is sent. Without them it is printed here
  PUSH_RELAY_URL                Your own push relay, which needs PUSH_RELAY_SECRET too
  TRUST_PROXY                   The addresses of your reverse proxies
  RATE_LIMIT                    on, or off for benchmarks
  LOG_LEVEL                     info, or silent, fatal, error, warn, debug, trace
  IOS_APP_ID, ANDROID_PACKAGE, ANDROID_CERT_FINGERPRINTS
                                Your phone builds, so that they may use passkeys`;

import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { root, run } from './run.js';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const APPLICATIONS = [
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

function downloadBrowser(): string {
  try {
    run('Downloading Chromium', 'pnpm -F @roq/e2e exec playwright install --no-shell chromium');
  } catch {
    throw new Error(
      'The browser tests need Chromium or Chrome, and it could not be downloaded. Install one (on Debian: sudo apt-get install chromium), or set CHROMIUM_PATH to its program.',
    );
  }
  return execSync(`node -p "require('@playwright/test').chromium.executablePath()"`, {
    cwd: join(root, 'e2e'),
    encoding: 'utf8',
  }).trim();
}

/** The path of a Chromium or Chrome: the one named, an installed one, or else Playwright's own. */
export function findBrowser(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const onPath = COMMANDS.flatMap((name) => PATH.split(delimiter).map((dir) => join(dir, name)));
  return CHROMIUM_PATH || [...onPath, ...APPLICATIONS].find(existsSync) || downloadBrowser();
}

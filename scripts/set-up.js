import { main } from './run.js';
import { build, install } from './workspace.js';

await main(() => {
  install();
  if (process.argv.includes('--build')) build();
});

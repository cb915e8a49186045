// The server and Expo's development server together, both reloading on a change.
import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { root, toolEnv } from './run.js';

const { status } = spawnSync('turbo run dev', {
  cwd: root,
  shell: true,
  stdio: 'inherit',
  env: {
    ...toolEnv,
    // Work in progress stays away from the data that `npm start` serves.
    DATA_DIR: join(root, '.data'),
    EXPO_PUBLIC_API_URL: `http://localhost:${process.env.PORT ?? 4000}`,
    ...process.env,
  },
});
process.exitCode = status ?? 0;

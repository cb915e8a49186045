import { writeSync } from 'node:fs';

/**
 * Ends the process at once. After a PANIC the embedded database hangs on its next query, and after
 * a failed sync it cannot know what reached the disk. A restart recovers from its log.
 */
export function halt(reason: string): never {
  writeSync(2, `The embedded database stopped: ${reason}\n`);
  process.exit(70);
}

// Preloaded into a server. While the file named by DISK_FAULT exists, its disk misbehaves:
//   full      files cannot grow
//   no-writes nothing can be written, as on a full copy-on-write file system
//   no-sync   syncs fail
const fs = require('node:fs');

const { writeSync, fsyncSync } = fs;

function fault() {
  const file = process.env.DISK_FAULT;
  return fs.existsSync(file) && fs.readFileSync(file, 'utf8');
}

function fail(code, message) {
  throw Object.assign(new Error(`${code}: ${message}`), { code });
}

fs.writeSync = (descriptor, ...args) => {
  const [, , length, position] = args;
  const kind = descriptor > 2 && fault();
  const grows = () => position + length > fs.fstatSync(descriptor).size;
  if (kind === 'no-writes' || (kind === 'full' && grows())) {
    fail('ENOSPC', 'no space left on device');
  }
  return writeSync(descriptor, ...args);
};

fs.fsyncSync = (descriptor) =>
  fault() === 'no-sync' ? fail('EIO', 'i/o error') : fsyncSync(descriptor);

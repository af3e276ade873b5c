import { createMemoryFiles } from '../../dev/standIns/memoryFiles';
import { DiskFullError } from '../../src/types/files';

const OPERATIONS = [
  'makeFolder',
  'list',
  'read',
  'write',
  'append',
  'move',
  'remove',
];
const WRITES = ['write', 'append'];

export class Killed extends Error {}

/** The process dies before an operation, halfway through it, or before it hears the answer. */
export const KILLS = ['before', 'torn', 'after'];

function firstHalf(content) {
  const bytes = Buffer.from(content, 'base64');
  return bytes.toString('base64', 0, Math.floor(bytes.length / 2));
}

/**
 * Lets `at` operations through. A kill then ends all of them; a `full` disk
 * tears every write until `heal`; a `hiccup` fails just one operation.
 */
export function withFaults(disk) {
  let plan;
  const files = {
    ...disk,
    struck: false,
    arm(fault, at) {
      plan = { fault, left: at };
    },
    heal() {
      plan = undefined;
    },
  };
  for (const name of OPERATIONS) {
    files[name] = async (path, argument) => {
      if (!plan || plan.left-- > 0) {
        return disk[name](path, argument);
      }
      const { fault, left } = plan;
      const isFirst = left === -1;
      files.struck = true;
      if (fault === 'hiccup') {
        files.heal();
        throw new Error('EIO');
      }
      if (fault === 'full' && !WRITES.includes(name)) {
        return disk[name](path, argument);
      }
      if (
        WRITES.includes(name) &&
        (fault === 'full' || (fault === 'torn' && isFirst))
      ) {
        await disk[name](path, firstHalf(argument));
      } else if (fault === 'after' && isFirst) {
        await disk[name](path, argument);
      }
      throw fault === 'full' ? new DiskFullError() : new Killed();
    };
  }
  return files;
}

export async function copyOf(disk) {
  const copy = createMemoryFiles();
  for (const path of disk.paths()) {
    await copy.makeFolder(path.slice(0, path.lastIndexOf('/')));
    await copy.write(path, await disk.read(path));
  }
  return copy;
}

export const textOf = async (disk, path) => atob(await disk.read(path));

export const rewrite = async (disk, path, edit) =>
  disk.write(path, btoa(edit(await textOf(disk, path))));

export const allTextOf = async disk =>
  (await Promise.all(disk.paths().map(path => textOf(disk, path)))).join('');

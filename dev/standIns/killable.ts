import type { FileSystem } from '../../src/types/files';

/** The files as one run of the app sees them. Once it is killed, no further call of that run arrives. */
export function killable(real: FileSystem) {
  const underWay = new Set<Promise<unknown>>();
  let killed = false;

  const guarded =
    <Args extends unknown[], Result>(
      call: (...args: Args) => Promise<Result>,
    ) =>
    (...args: Args) => {
      if (killed) {
        return new Promise<Result>(() => {});
      }
      const result = call(...args);
      underWay.add(result);
      return result.finally(() => underWay.delete(result));
    };

  const files: FileSystem = {
    uri: real.uri,
    makeFolder: guarded(real.makeFolder),
    list: guarded(real.list),
    read: guarded(real.read),
    write: guarded(real.write),
    append: guarded(real.append),
    move: guarded(real.move),
    remove: guarded(real.remove),
    download: guarded(real.download),
  };

  async function kill() {
    killed = true;
    await Promise.allSettled(underWay);
  }

  return { files, kill };
}

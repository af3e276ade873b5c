import { breathe } from './work';

let next: Promise<void> | undefined;

/** Resolves once what has been rendered so far is on the screen. All who wait go on together. */
export function painted(): Promise<void> {
  return (next ??= breathe()
    .then(() => new Promise(requestAnimationFrame))
    .then(() => {
      next = undefined;
      return breathe();
    }));
}

import { partHashes, type PackedLibrary } from '../../../contract/packing';
import type { KeyValueStore } from '../../types/files';

const shortened = (hash: string) => hash.slice(0, 8);

export type HeldParts = ReturnType<typeof heldParts>;

/** The parts that the server last held for a link. Only a hint: when it is wrong or lost, the server names what it lacks. */
export function heldParts(keyValues: KeyValueStore, slug: string) {
  const key = `heldParts.${slug}`;
  return {
    async recall() {
      const stored = await keyValues.getItem(key).catch(() => null);
      const held = new Set(stored?.split(' '));
      return stored === null
        ? undefined
        : (hash: string) => held.has(shortened(hash));
    },
    remember: (library: PackedLibrary) =>
      keyValues
        .setItem(key, Array.from(partHashes(library), shortened).join(' '))
        .catch(() => {}),
    forget: () => keyValues.removeItem(key).catch(() => {}),
  };
}

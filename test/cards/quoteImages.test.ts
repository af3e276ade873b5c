import { createMemoryFiles } from '../../dev/standIns/memoryFiles';
import { createMovableClock } from '../../dev/standIns/movableClock';
import { prepareImages } from '../../src/services/quoteImages';
import { DiskFullError } from '../../src/types/files';
import { Cancelled } from '../../src/utils/work';

const draw = async index => btoa(`card ${index}`);
const aPlatform = () => ({
  caches: createMemoryFiles(),
  clock: createMovableClock(),
  shareSheet: { shareFiles: jest.fn() },
});

test('shares the cards together, named in order, and clears the last ones', async () => {
  const platform = aPlatform();
  await prepareImages(platform, 2, draw);
  const send = await prepareImages(platform, 11, draw);
  await send();

  const [[paths, type]] = platform.shareSheet.shareFiles.mock.calls;
  expect(type).toBe('image/png');
  expect([...paths].sort()).toEqual(paths);
  expect(atob(await platform.caches.read(paths[10]))).toBe('card 10');
  expect(await platform.caches.list('images')).toHaveLength(11);
});

test('gives up when the reader stops it or the disk is full', async () => {
  const platform = aPlatform();
  await expect(
    prepareImages(platform, 3, draw, { signal: AbortSignal.abort() }),
  ).rejects.toThrow(Cancelled);
  platform.caches.setDiskFull(true);
  await expect(prepareImages(platform, 3, draw)).rejects.toThrow(DiskFullError);
});

import {
  PHOTO_LONGEST_SIDE,
  type FilePicker,
  type PhotoPicker,
} from '../../../src/types/files';
import { readBlob } from './blobs';

function chooseFile(accept = '') {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept, hidden: true });
  document.body.append(input);
  return new Promise<File | undefined>(resolve => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  }).finally(() => input.remove());
}

export const browserFilePicker: FilePicker = {
  async pick() {
    const file = await chooseFile();
    return (
      file && {
        name: file.name,
        size: file.size,
        read: range => readBlob(file, range),
        discard: async () => {},
      }
    );
  },
};

export const browserPhotoPicker: PhotoPicker = {
  async pick() {
    const file = await chooseFile('image/*');
    if (!file) {
      return undefined;
    }
    const photo = await createImageBitmap(file);
    const longestSide = Math.max(photo.width, photo.height);
    const scale = Math.min(1, PHOTO_LONGEST_SIDE / longestSide);
    const scaled = (side: number) => Math.max(1, Math.round(side * scale));
    const canvas = new OffscreenCanvas(
      scaled(photo.width),
      scaled(photo.height),
    );
    canvas
      .getContext('2d')
      ?.drawImage(photo, 0, 0, canvas.width, canvas.height);
    const jpeg = await canvas.convertToBlob({
      type: 'image/jpeg',
      quality: 0.8,
    });
    return { content: await readBlob(jpeg), extension: 'jpg' };
  },
};

import html2canvas from 'html2canvas-pro';
import type { ViewCapture } from '../../../src/types/device';
import { readBlob } from './blobs';

export const browserViewCapture: ViewCapture = {
  async capturePng(view, pixels) {
    // In a browser a view's ref is its element.
    const element = view as unknown as HTMLElement;
    const { offsetWidth: width, offsetHeight: height } = element;

    // A phone draws the view alone, whatever scales or clips it, so a loose copy is drawn.
    const copy = element.cloneNode(true) as HTMLElement;
    copy.inert = true;
    copy.ariaHidden = 'true';
    copy.style.cssText += `position: fixed; top: 0; left: -${width}px;
      width: ${width}px; height: ${height}px; margin: 0; transform: none;
      text-rendering: geometricPrecision`;
    document.body.append(copy);

    const canvas = await html2canvas(copy, {
      canvas: Object.assign(document.createElement('canvas'), pixels),
      scale: pixels.width / width,
      backgroundColor: null,
      logging: false,
      // The library lays the copy out in a page of its own, which lacks the fonts that a script loaded.
      onclone: page => document.fonts.forEach(font => page.fonts.add(font)),
      ignoreElements: other =>
        other.parentElement === document.body && other !== copy,
    }).finally(() => copy.remove());

    const png = await new Promise<Blob | null>(done => canvas.toBlob(done));
    if (!png) {
      throw new Error('The view could not be captured');
    }
    return readBlob(png);
  },
};

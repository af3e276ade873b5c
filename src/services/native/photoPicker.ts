import { launchImageLibrary } from 'react-native-image-picker';
import { PHOTO_LONGEST_SIDE, type PhotoPicker } from '../../types/files';
import { removeIfPresent } from './files';

const PNG_SIGNATURE = 'iVBORw0KGg';

export const phonePhotoPicker: PhotoPicker = {
  async pick() {
    const { didCancel, errorCode, errorMessage, assets } =
      await launchImageLibrary({
        mediaType: 'photo',
        maxWidth: PHOTO_LONGEST_SIDE,
        maxHeight: PHOTO_LONGEST_SIDE,
        // Below 1, even a small photo is encoded anew: HEIC becomes JPEG.
        quality: 0.8,
        includeBase64: true,
      });
    if (didCancel) {
      return undefined;
    }
    const { base64: content, uri } = assets?.[0] ?? {};
    if (!content || !uri) {
      throw new Error(errorMessage ?? errorCode);
    }
    await removeIfPresent(decodeURIComponent(uri));
    // Android reports the original's type, not that of the bytes.
    return {
      content,
      extension: content.startsWith(PNG_SIGNATURE) ? 'png' : 'jpg',
    };
  },
};

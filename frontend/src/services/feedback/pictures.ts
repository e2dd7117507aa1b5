// Reach this through loadPictureTools.
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { captureScreen } from 'react-native-view-shot';
import { LIMITS } from '#rules/limits';
import { ApiError } from '../api/errors';

export { burnMarks } from './burnMarks';

const LONGEST_SIDE = 1600;

function notAPicture(): never {
  throw new ApiError({
    code: 'invalid_input',
    status: 0,
    fields: { file: 'not_an_image' },
  });
}

export function photographScreen(): Promise<string> {
  return captureScreen({ format: 'jpg', quality: 0.9, result: 'data-uri' });
}

/** A new JPEG, light enough for a weak signal, without the original's metadata. */
export async function lightCopyOf(uri: string): Promise<string> {
  const editing = ImageManipulator.manipulate(uri);
  let picture = await editing.renderAsync().catch(notAPicture);
  const scale = LONGEST_SIDE / Math.max(picture.width, picture.height);
  if (scale < 1)
    picture = await editing
      .resize({
        width: Math.ceil(picture.width * scale),
        height: Math.ceil(picture.height * scale),
      })
      .renderAsync();
  return (await picture.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 }))
    .uri;
}

/** Undefined if the user chose nothing. */
export async function pickFromGallery(): Promise<string | undefined> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
  }).catch(notAPicture);
  const [asset] = assets ?? [];
  if (!asset) return undefined;
  const { uri, fileSize = 0, width, height } = asset;
  if (fileSize > LIMITS.photoBytes || width * height > LIMITS.photoPixels)
    throw new ApiError({ code: 'too_large', status: 0 });
  return lightCopyOf(uri);
}

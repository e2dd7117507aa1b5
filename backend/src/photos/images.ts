import sharp from 'sharp';
import { LIMITS } from '#rules/limits';
import { ApiError, invalidInput } from '../http/api-error';

const LONGEST_SIDE = 2048;
const PREVIEW_SIDE = 480;

// No other decoder ever sees an upload.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: [
    'VipsForeignLoadJpegBuffer',
    'VipsForeignLoadPngBuffer',
    'VipsForeignLoadWebpBuffer',
  ],
});
// Each upload is read once, so a cache would only hold memory.
sharp.cache(false);

function notAnImage(): never {
  throw invalidInput({ file: 'not_an_image' });
}

/** An upright JPEG with no metadata, from a JPEG, PNG or WebP. */
export async function cleanImage(upload: Buffer): Promise<Buffer> {
  if (upload.length === 0) notAnImage();
  const image = sharp(upload, { limitInputPixels: false, failOn: 'error' });
  const { width, height } = await image.metadata().catch(notAnImage);
  if (width * height > LIMITS.photoPixels) {
    throw new ApiError(
      'too_large',
      { fields: { file: 'too_large' } },
      `The picture has over ${LIMITS.photoPixels / 1e6} megapixels`,
    );
  }
  return image
    .autoOrient()
    .resize(LONGEST_SIDE, LONGEST_SIDE, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer()
    .catch(notAnImage);
}

export function previewOf(stored: Buffer): Promise<Buffer> {
  return sharp(stored)
    .resize(PREVIEW_SIDE, PREVIEW_SIDE, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .jpeg({ quality: 70 })
    .toBuffer();
}

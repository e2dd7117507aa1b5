import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ProofKind } from '#rules/enums';
import { discardPicture } from './discard';

/** The bill gets the larger share of a trip's data, because it has to be read. */
const BUDGETS: Record<ProofKind, { bytes: number; longSide: number }> = {
  bill: { bytes: 250_000, longSide: 1600 },
  fodder: { bytes: 100_000, longSide: 1280 },
};

/** Quality goes before size does: small print survives that better. */
const QUALITIES = [0.8, 0.65, 0.5, 0.35];
const SIZE_STEP = 0.75;

/** The picture as a JPEG within its budget. Returns its URI in the cache. */
export async function shrinkPhoto(
  uri: string,
  kind: ProofKind,
): Promise<string> {
  const { bytes, longSide } = BUDGETS[kind];
  // Loading turns the picture upright, so its sides are read only afterwards.
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const { width, height } = original;
  original.release();
  try {
    for (
      let scale = Math.min(1, longSide / Math.max(width, height));
      ;
      scale *= SIZE_STEP
    ) {
      const image = await context
        .resize({
          width: Math.round(width * scale),
          height: Math.round(height * scale),
        })
        .renderAsync();
      try {
        for (const compress of QUALITIES) {
          const saved = await image.saveAsync({
            format: SaveFormat.JPEG,
            compress,
            base64: true,
          });
          if ((saved.base64?.length ?? 0) * 0.75 <= bytes) return saved.uri;
          discardPicture(saved.uri);
        }
      } finally {
        image.release();
      }
    }
  } finally {
    context.release();
  }
}

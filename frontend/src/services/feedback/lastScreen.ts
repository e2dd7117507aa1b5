import { sessionStore } from '../session/sessionStore';
import { createStore } from '../store';
import { loadPictureTools } from './pictureTools';

/** The form opens without a picture rather than keep the user waiting longer. */
const PATIENCE_MS = 5000;

/** A picture of the screen that the user left for the form. It is held in memory only. */
export const lastScreenStore = createStore<string | undefined>(undefined);
sessionStore.subscribe((session) => {
  if (!session) lastScreenStore.set(undefined);
});

/** While true, HiddenFromScreenshots covers what it holds. */
export const coveringStore = createStore(false);

/** Every HiddenFromScreenshots that is not covered at this moment. */
export const uncoveredSecrets = new Set<string>();

const nextFrame = (): Promise<unknown> =>
  new Promise((resolve) => requestAnimationFrame(resolve));

async function photographCovered(): Promise<string | undefined> {
  const { photographScreen } = await loadPictureTools();
  while (coveringStore.get() && uncoveredSecrets.size > 0) await nextFrame();
  // A phone draws what React has committed a frame later.
  await nextFrame();
  await nextFrame();
  return coveringStore.get() ? photographScreen() : undefined;
}

export async function captureLastScreen(): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  coveringStore.set(true);
  const picture = await Promise.race([
    photographCovered().catch(() => undefined),
    new Promise<undefined>((resolve) => {
      timer = setTimeout(() => resolve(undefined), PATIENCE_MS);
    }),
  ]);
  clearTimeout(timer);
  coveringStore.set(false);
  lastScreenStore.set(picture);
}

import { button, shown } from './controls';
import { expect, goOffline } from './fixtures';

export const shedCard = (page) =>
  page.getByRole('button', { name: /^Gopal Gaushala/ });

export async function takePhoto(page, kind) {
  await button(page, `Take the ${kind} photo`).click();
  await button(page, 'Take photo').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function takePhotos(page) {
  await takePhoto(page, 'fodder');
  await takePhoto(page, 'bill');
}

export const quantityField = (page) =>
  page.getByLabel('Received quantity (kg)');

export async function enterCode(page, code) {
  await page.getByLabel('Delivery code').fill(code);
  await button(page, 'Finish delivery').click();
}

export async function startWithVehicle(page, { regNumber }) {
  await button(page, 'Start').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: regNumber })
    .click();
}

/** Waits until the phone holds all that it needs, the screens' own files too, then cuts it off. */
export async function loseSignal(page) {
  await page.waitForLoadState('networkidle');
  await goOffline(page);
  await expect(shown(page, 'Offline').first()).toBeVisible();
}

/** Moves the server's clock and the phone's together. */
export async function travelTo(server, page, instant) {
  await server.setTime(instant);
  await page.clock.setSystemTime(instant);
}

/** The app opened again where the page's files can be had, but the API cannot. */
export async function reopenWithoutSignal(page, path) {
  const isApi = (url) => !url.pathname.startsWith('/app');
  await page.route(isApi, (route) => route.abort());
  await page.context().setOffline(false);
  await page.goto(`/app${path}`);
  return () => page.unroute(isApi);
}

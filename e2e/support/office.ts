import { button, field } from './controls';

export const rowOf = (page, text) =>
  page.getByRole('row').filter({ hasText: text });
export const goTo = (page, name) => page.getByRole('link', { name }).click();

/** Types text, presses `{ chip }`, and searches for each of `{ pick }`. */
export async function fill(page, fields) {
  const form = page.getByRole('dialog');
  for (const [label, value] of Object.entries<any>(fields)) {
    if (typeof value === 'string') await field(form, label).fill(value);
    if (value.chip) await form.getByRole('radio', { name: value.chip }).click();
    for (const name of value.pick ?? []) {
      await field(form, label).fill(name);
      await form.getByRole('button', { name: new RegExp(`^${name}`) }).click();
    }
  }
  await button(form, 'Save').click();
}

export async function choose(page, content, label = 'Choose a file') {
  const chooser = page.waitForEvent('filechooser');
  await button(page, label).click();
  await (
    await chooser
  ).setFiles({
    name: 'sheet.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  });
}

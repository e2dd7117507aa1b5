export const dialog = (page) => page.getByRole('dialog');

/** Screens that lie behind the one in front keep their text, hidden. */
export const text = (page, words) =>
  page
    .getByRole('main')
    .getByText(words, { exact: true })
    .filter({ visible: true });

export const quantityField = (page) =>
  page.getByRole('textbox', { name: 'Quantity per delivery' });

export async function fillFodder(page, fodder, quantity) {
  await page
    .getByRole('combobox', { name: 'Fodder' })
    .selectOption({ label: fodder });
  await quantityField(page).fill(quantity);
  await page.getByRole('combobox', { name: 'Unit' }).selectOption('kg');
}

/** `day` as the calendar reads it out: "Mon, 1 Mar 2027". */
export async function chooseDay(page, field, day) {
  await page.getByRole('button', { name: field }).click();
  await dialog(page).getByRole('checkbox', { name: day }).click();
}

const control = (role) => (page, name) =>
  page.getByRole(role, { name, exact: true });

export const button = control('button');
export const radio = control('radio');
export const field = control('textbox');

/** Screens behind the one in front are still in the page. */
export const showing = (page, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

const control = (role) => (scope, name) =>
  scope.getByRole(role, { name, exact: true });

export const button = control('button');
export const tab = control('tab');
export const radio = control('radio');
export const field = control('textbox');

/** Screens behind the one in front are still in the page, hidden. */
export const shown = (page, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

export const button = (page, name) =>
  page.getByRole('button', { name, exact: true });

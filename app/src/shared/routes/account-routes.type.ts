export type AccountRoutes = {
  ChangeEmail: undefined;
  Phones: undefined;
};

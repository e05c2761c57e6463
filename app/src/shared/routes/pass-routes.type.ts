export type PassRoutes = {
  PassChoice: undefined;
  Renewal: { ticketId: string };
  Links: undefined;
  DeleteAccount: undefined;
};

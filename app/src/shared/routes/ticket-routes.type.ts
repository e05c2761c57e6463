export type TicketRoutes = {
  TicketDisplay: {
    ticketId: string;
    justBought?: boolean;
    /** Which leg is meant, where one ticket serves two. */
    legKey?: string;
  };
  TicketDetail: { ticketId: string };
  Refund: { ticketId: string };
  Receipt: { ticketId: string };
};

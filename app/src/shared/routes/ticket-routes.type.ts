export type TicketRoutes = {
  TicketDisplay: {
    ticketId: string;
    justBought?: boolean;
    journeyRouteId?: string;
  };
  TicketDetail: { ticketId: string };
  Refund: { ticketId: string };
  Receipt: { ticketId: string };
};

export const home = {
  buyTicket: 'Buy a ticket',
  buyTicketHint: 'One-way, return and limited express',
  buyPass: 'Buy a pass',
  buyDiscount: 'Discount tickets',
  buyOffline: 'Needs a connection. Your tickets still show.',
};

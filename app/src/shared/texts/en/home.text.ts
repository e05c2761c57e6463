export const home = {
  buyTicket: 'Buy a ticket',
  buyTicketHint: 'One-way, return and limited express',
  buyPass: 'Commuter pass',
  buyDiscount: 'Discount tickets',
  buyOffline: 'Buying needs a connection. Your tickets still show.',
};

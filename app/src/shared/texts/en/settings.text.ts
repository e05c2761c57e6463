export const settings = { notificationChannel: 'Tickets and passes' };

import type { Ticket } from '@railticket/contract';

export async function keepTicket(_ticket: Ticket): Promise<void> {}

export function useTicketSync() {}

export function usePassReminders() {}

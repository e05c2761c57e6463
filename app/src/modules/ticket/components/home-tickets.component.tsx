export function HomeTickets() {
  return null;
}

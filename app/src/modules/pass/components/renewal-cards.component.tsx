export function RenewalCards() {
  return null;
}

export function BuyAgain() {
  return null;
}

export function MyStationCard() {
  return null;
}

export default function MyStationScreen() {
  return null;
}

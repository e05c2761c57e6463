export default function MyTicketsScreen() {
  return null;
}

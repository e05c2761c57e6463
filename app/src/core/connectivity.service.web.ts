import { onlineManager } from '@tanstack/react-query';

/** React Query follows the browser's events by itself, but assumes it starts online. */
export function watchConnectivity() {
  onlineManager.setOnline(navigator.onLine);
}

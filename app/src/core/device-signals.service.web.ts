/** Says at once, and at each change, whether the browser believes that it has a network. */
export function watchDeviceNetwork(report: (connected: boolean) => void) {
  const tell = () => report(navigator.onLine);
  addEventListener('online', tell);
  addEventListener('offline', tell);
  tell();
  return () => {
    removeEventListener('online', tell);
    removeEventListener('offline', tell);
  };
}

/** React Query follows the page's visibility by itself. */
export function watchFocus() {}

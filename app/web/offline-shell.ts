/**
 * Caches the app so that it opens offline. A new release takes over only at
 * start: later, it would remove chunks that the open screens may still ask for.
 */
export async function cacheShell() {
  const { waiting } = await navigator.serviceWorker.register('/sw.js');
  if (!waiting || !navigator.serviceWorker.controller) {
    return;
  }
  navigator.serviceWorker.addEventListener('controllerchange', () =>
    window.location.reload(),
  );
  waiting.postMessage({ type: 'SKIP_WAITING' });
}

/** Keeps the screen on until the returned function is called, where the browser agrees. */
export function keepAwake(): () => void {
  let lock: Promise<WakeLockSentinel | undefined> | undefined;
  // The browser drops the lock when the page is hidden, and has none over plain HTTP.
  function request() {
    if (!document.hidden) {
      lock = navigator.wakeLock?.request('screen').catch(() => undefined);
    }
  }
  request();
  document.addEventListener('visibilitychange', request);
  return () => {
    document.removeEventListener('visibilitychange', request);
    lock?.then(held => held?.release());
  };
}

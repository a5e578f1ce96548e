/**
 * Each screen is its own script, so one not yet visited couldn't open without a signal. The service
 * worker stores them all. Browsers allow it only over HTTPS and on localhost.
 */
export function keepAppOffline(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  navigator.serviceWorker.register('/service-worker.js').catch(() => undefined);
}

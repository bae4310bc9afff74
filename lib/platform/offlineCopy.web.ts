/** Has the browser keep the preview's files, so that it opens with no network. */
export function keepForOffline(): void {
  // Metro serves no worker, and a page on plain HTTP can't have one.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  // If the browser refuses, the preview still works while it is open, and the next launch asks again.
  navigator.serviceWorker.register('/service-worker.js').catch(() => undefined);
}

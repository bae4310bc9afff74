import { reportError } from './crashReports';

export function watchUncaughtErrors(onCrash: () => void): () => void {
  const watching = new AbortController();
  const { signal } = watching;
  const onError = (event: ErrorEvent): void => {
    // The browser's own notices, such as a late ResizeObserver, come with no error.
    if (!event.error) return;
    event.preventDefault();
    reportError(event.error);
    onCrash();
  };
  const onRejection = (event: PromiseRejectionEvent): void => {
    event.preventDefault();
    reportError(event.reason);
  };
  window.addEventListener('error', onError, { signal });
  window.addEventListener('unhandledrejection', onRejection, { signal });
  return () => watching.abort();
}

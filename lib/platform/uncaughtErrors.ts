import { reportError } from './crashReports';

/** Takes over from the default handler, which would log the error's text and close the app. */
export function watchUncaughtErrors(onCrash: () => void): () => void {
  const previous = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    reportError(error);
    if (isFatal) onCrash();
  });
  return () => ErrorUtils.setGlobalHandler(previous);
}

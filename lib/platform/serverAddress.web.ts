export const IS_PREVIEW: boolean = true;

export function serverAddress(): string {
  return window.location.origin;
}

/** A screen reader chooses its voice by this. */
export function setPageLanguage(language: string): void {
  document.documentElement.lang = language;
}

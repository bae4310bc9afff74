/** Only a browser has a page. */
export function setPageLanguage(_language: string): void {}

// A page can't stop a screenshot.

export function preventScreenCapture(): void {}

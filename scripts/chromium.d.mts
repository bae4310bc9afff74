export function findChromium(): string | undefined;
export function findQuickestChromium(): string | undefined;

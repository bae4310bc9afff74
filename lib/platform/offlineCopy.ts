// An installed app has all its files.

export function keepForOffline(): void {}

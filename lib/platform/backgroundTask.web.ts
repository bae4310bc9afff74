// A browser runs nothing once its page is closed.

export function defineBackgroundTask(): void {}

export async function scheduleBackgroundTask(): Promise<void> {}

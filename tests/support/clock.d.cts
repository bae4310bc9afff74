export function clockSettings(nodeOptions?: string): Record<string, string>;
export function setDate(time: number): number;
export function shiftDate(offset: number): void;

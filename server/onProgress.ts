/** Hears how many records a long command has got through. */
export type OnProgress = (done: number, total: number) => void;

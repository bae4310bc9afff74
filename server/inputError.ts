/** A request that won't be carried out. Its message is written for the person who made it. */
export class InputError extends Error {}

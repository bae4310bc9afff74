/** SQLite has no boolean, and the same queries run on both databases. */
export type Bit = 0 | 1;

import type { Migration } from '../migrate';

export const receipts: Migration = '';

import type { Migration } from '../migrate';

export const secondCopy: Migration = 'SELECT 1';

import type { Migration } from '../migrate';

export const matchKeys: Migration = 'SELECT 1';

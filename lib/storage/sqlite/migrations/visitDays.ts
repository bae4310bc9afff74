import type { Migration } from '../migrate';

export const visitDays: Migration = 'SELECT 1';

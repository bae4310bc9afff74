import type { Migration } from '../migrate';

export const accounts: Migration = '';

import type { Migration } from '../migrate';

export const matching: Migration = '';

import type { Migration } from '../migrate';

export const masterLists: Migration = '';

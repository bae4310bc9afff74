import type { Migration } from '../migrate';
import { accounts } from './accounts';
import { damage } from './damage';
import { firstTables } from './firstTables';
import { masterLists } from './masterLists';
import { matching } from './matching';
import { receipts } from './receipts';
import { visits } from './visits';

/** Migration N is entry N - 1. A released entry never changes; add another. */
export const MIGRATIONS: Migration[] = [firstTables, visits, matching, masterLists, receipts, accounts, damage];

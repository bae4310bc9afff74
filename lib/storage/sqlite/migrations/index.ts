import type { Migration } from '../migrate';
import { accounts } from './accounts';
import { damage } from './damage';
import { firstTables } from './firstTables';
import { gracePeriod } from './gracePeriod';
import { links } from './links';
import { listVersions } from './listVersions';
import { masterLists } from './masterLists';
import { matching } from './matching';
import { mistakes } from './mistakes';
import { officeChanges } from './officeChanges';
import { receipts } from './receipts';
import { secondCopy } from './secondCopy';
import { signInWithoutHash } from './signInWithoutHash';
import { visitDays } from './visitDays';
import { visits } from './visits';

/** Migration N is entry N - 1. A released entry never changes; add another. */
export const MIGRATIONS: Migration[] = [
  firstTables,
  visits,
  matching,
  masterLists,
  receipts,
  accounts,
  damage,
  gracePeriod,
  links,
  signInWithoutHash,
  visitDays,
  secondCopy,
  mistakes,
  listVersions,
  officeChanges,
];

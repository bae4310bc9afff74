import type { Announce } from '../change';
import type { Repository } from '../repository';
import type { Database } from './connection';
import { sqliteLinks } from './links';
import { sqliteMaster } from './master';
import { sqliteMatching } from './matching';
import { sqliteMistakes } from './mistakes';
import { sqliteOffice } from './office';
import { sqliteOverview } from './overview';
import { sqlitePatients } from './patients';
import { sqliteQueue } from './queue';
import { sqliteReceipts } from './receipts';
import { sqliteUnsavedForms } from './unsavedForms';
import { sqliteUploadLog } from './uploadLog';
import { sqliteValues } from './values';
import { sqliteWithdrawals } from './withdrawals';

export function sqliteRepository(db: Database, announce: Announce): Repository {
  return {
    patients: sqlitePatients(db, announce),
    links: sqliteLinks(db),
    matching: sqliteMatching(db),
    overview: sqliteOverview(db),
    queue: sqliteQueue(db, announce),
    office: sqliteOffice(db, announce),
    receipts: sqliteReceipts(db, announce),
    withdrawals: sqliteWithdrawals(db, announce),
    mistakes: sqliteMistakes(db, announce),
    unsaved: sqliteUnsavedForms(db, announce),
    master: sqliteMaster(db, announce),
    log: sqliteUploadLog(db, announce),
    values: sqliteValues(db, announce),
  };
}

import { and, isNull, or, sql, type SQL } from 'drizzle-orm';

import type { Viewer } from '@/lib/domain/accounts/session';

import type { Announce } from '../change';
import type { DamageRepository } from '../repository/damage';
import type { Database } from './connection';
import { shownTo } from './ownerFilter';
import { losses } from './schema/damage';
import { patients } from './schema/patients';

// A repair leaves a draft with no text, and any save replaces that.
const NEEDS_REPAIR = sql`draft_text = ''`;

const lossesShownTo = (viewer: Viewer): SQL | undefined => or(shownTo(viewer), isNull(losses.createdBy));

export function sqliteDamage(db: Database, announce: Announce): DamageRepository {
  return {
    async counts() {
      const [row] = await db.values<[number, number]>(sql`SELECT
        (SELECT count(*) FROM losses WHERE coalesce(part, 'records') = 'records' AND status IS NOT 'uploaded'),
        (SELECT count(*) FROM patients WHERE ${NEEDS_REPAIR})`);
      return { lost: row?.[0] ?? 0, toRepair: row?.[1] ?? 0 };
    },

    async report(viewer) {
      const rows = await db.select().from(losses).where(lossesShownTo(viewer));
      return {
        lost: rows
          .filter(({ part }) => part === null)
          .map(({ localId, name, status }) => ({ localId, name, uploaded: status === 'uploaded' })),
        parts: [...new Set(rows.flatMap(({ part }) => part ?? []))],
        toRepair: await db
          .select({ localId: patients.localId, givenName: patients.givenName, familyName: patients.familyName })
          .from(patients)
          .where(and(NEEDS_REPAIR, shownTo(viewer))),
      };
    },

    async dismiss(viewer) {
      await db.delete(losses).where(lossesShownTo(viewer));
      announce({ topic: 'damage' });
    },
  };
}

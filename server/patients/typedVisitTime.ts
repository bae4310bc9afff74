import { timestamp, type Timestamp } from '@/lib/domain/time/moments';

import type { PatientRow } from '../database/tables/patients';
import { InputError } from '../inputError';
import { daysIn, middleOf, momentSchema, typedDay } from '../moment';
import { quoted } from '../terminal';
import { correctionOf } from './corrections';
import { EARLIEST_VISIT, hasDoubtfulDay } from './visitDay';

/** Reads a day, or a time with its zone, as each record's `takenAt`. */
export function visitTimeReader(typed: string, now: number, timeZone?: string): (row: PatientRow) => Timestamp {
  const dayOf = daysIn(timeZone);
  const onlyDay = typedDay(typed);
  // Noon stays on its day even if an export names another zone.
  const time = onlyDay
    ? timestamp(Math.min(Date.parse(middleOf(onlyDay, timeZone)), now))
    : momentSchema.safeParse(typed.trim()).data;
  if (!time) throw new InputError(`The day ${quoted(typed)} must be a real year, month and day, like 2027-01-31.`);
  const day = onlyDay ?? dayOf(time);

  return (row) => {
    if (onlyDay === dayOf(row.takenAt) && !hasDoubtfulDay(row, dayOf)) return row.takenAt;
    // However wrong the device's time was, giving it again takes a correction back.
    if (!onlyDay && time === (correctionOf(row)?.sent.takenAt ?? row.takenAt)) return time;
    if (day > dayOf(timestamp(now))) throw new InputError(`The day ${day} is in the future.`);
    if (day < EARLIEST_VISIT) throw new InputError(`The day ${day} is before ${EARLIEST_VISIT}. Check the year.`);
    return time;
  };
}

import { InvalidArgumentError, Option } from 'commander';

import type { CalendarDate } from '@/lib/domain/time/calendar';

import { daysIn, typedDay } from '../moment';

export function parseDay(typed: string): CalendarDate {
  const day = typedDay(typed);
  if (!day) throw new InvalidArgumentError('Give a day like 2027-01-31.');
  return day;
}

function parseTimeZone(typed: string): string {
  try {
    daysIn(typed);
    return typed;
  } catch {
    throw new InvalidArgumentError('Give a zone by its name, like Africa/Kampala, Asia/Jakarta or UTC.');
  }
}

export function timeZoneOption(): Option {
  const help = "where the local day is, like Africa/Kampala; by default this machine's";
  return new Option('--time-zone <zone>', help).argParser(parseTimeZone);
}

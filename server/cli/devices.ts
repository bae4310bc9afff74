import type { Command } from 'commander';

import { localDate } from '@/lib/domain/time/calendar';
import type { Timestamp } from '@/lib/domain/time/moments';

import { daysSilent, listDevices } from '../devices/contacts';
import { table } from '../terminal';
import { withDatabase } from './settings';

const HEADINGS = ['Phone', 'Last user', 'Last contact', 'Days silent', 'App version', 'Waiting', 'Drafts'];

function localTime(moment: Timestamp): string {
  return `${localDate(moment)} ${new Date(moment).toLocaleTimeString('en-GB', { timeStyle: 'short' })}`;
}

function list(): Promise<void> {
  return withDatabase({ create: false }, async (db) => {
    const rows = (await listDevices(db)).map(({ deviceId, email, userId, contactedAt, appVersion, waiting, drafts }) =>
      [
        deviceId,
        email ?? userId,
        localTime(contactedAt),
        daysSilent(contactedAt),
        appVersion,
        waiting,
        drafts ?? '?',
      ].map(String),
    );
    console.log(rows.length > 0 ? table([HEADINGS, ...rows]) : 'No phone has reported yet.');
  });
}

export function addDeviceCommands(program: Command): void {
  program
    .command('devices')
    .description('see which phones are in touch')
    .command('list')
    .description('show each phone, the longest silent first, with the waiting records and drafts that it last reported')
    .action(list);
}

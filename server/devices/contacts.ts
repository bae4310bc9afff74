import { DAY, timestamp, type Timestamp } from '@/lib/domain/time/moments';

import type { Database } from '../database/tables';
import type { DeviceRow } from '../database/tables/devices';

export type DeviceContact = Omit<DeviceRow, 'contactedAt'>;

/** Keeps what a device last said of itself. */
export async function noteDeviceContact(db: Database, { deviceId, ...said }: DeviceContact): Promise<void> {
  const latest = { ...said, contactedAt: timestamp(Date.now()) };
  await db
    .insertInto('devices')
    .values({ deviceId, ...latest })
    .onConflict((conflict) => conflict.column('deviceId').doUpdateSet(latest))
    .execute();
}

export function daysSilent(contactedAt: Timestamp): number {
  return Math.max(0, Math.floor((Date.now() - Date.parse(contactedAt)) / DAY));
}

/** The longest silent first. */
export function listDevices(db: Database): Promise<(DeviceRow & { email: string | null })[]> {
  return db
    .selectFrom('devices')
    .leftJoin('users', 'users.id', 'devices.userId')
    .selectAll('devices')
    .select('email')
    .orderBy('contactedAt')
    .execute();
}

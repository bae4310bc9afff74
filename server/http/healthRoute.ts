import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as z from 'zod';

import { reference } from '@/lib/domain/wire/common';
import { ADDED_FIELDS } from '@/lib/domain/wire/patient';
import type { CheckInHeaders, HealthReply } from '@/lib/domain/wire/uploads';

import { holderOfToken } from '../accounts/tokens';
import { lastChange } from '../changes/log';
import type { StorageProbe } from '../database/storageProbe';
import type { Database } from '../database/tables';
import { noteDeviceContact } from '../devices/contacts';
import { lastReceipt, registryId } from '../receipts/receipts';
import { parseOrRefuse } from './errors';
import { bearerToken } from './requireToken';

const count = z.string().regex(/^\d{1,9}$/);

const checkInSchema = z.object({
  'device-id': reference,
  'app-version': reference.or(z.literal('')),
  'records-waiting': count,
  'drafts-held': count.optional(),
}) satisfies z.ZodType<CheckInHeaders>;

/** Anyone is answered, so that a device whose token has ended still learns what is lost. Only a signed-in device is noted for the office. */
async function answerCheckIn(db: Database, request: FastifyRequest): Promise<HealthReply> {
  const headers = parseOrRefuse(
    checkInSchema,
    request.headers,
    'Device-Id, App-Version and Records-Waiting, and perhaps Drafts-Held',
  );
  const {
    'device-id': deviceId,
    'app-version': appVersion,
    'records-waiting': waiting,
    'drafts-held': drafts,
  } = headers;
  const holder = await holderOfToken(db, bearerToken(request));
  if (holder?.enabled && holder.inDate) {
    await noteDeviceContact(db, {
      deviceId,
      userId: holder.account.userId,
      appVersion,
      waiting: Number(waiting),
      drafts: drafts === undefined ? null : Number(drafts),
    });
  }
  return {
    ok: true,
    registry: { id: await registryId(db), fields: ADDED_FIELDS, takesGzip: true, takesMistakes: true },
    lastReceipt: await lastReceipt(db, deviceId),
    lastChange: await lastChange(db),
  };
}

export function addHealthRoute(app: FastifyInstance, db: Database, storage: StorageProbe): void {
  app.get('/health', async (request) => {
    await storage.check();
    return 'device-id' in request.headers ? answerCheckIn(db, request) : { ok: true };
  });
}

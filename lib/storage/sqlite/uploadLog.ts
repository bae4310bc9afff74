import { desc, lte } from 'drizzle-orm';

import type { Announce } from '../change';
import { UPLOAD_LOG_LENGTH, type UploadLogRepository } from '../repository/uploadLog';
import type { Database } from './connection';
import { uploadLog } from './schema/queue';

export function sqliteUploadLog(db: Database, announce: Announce): UploadLogRepository {
  return {
    async add(entry) {
      const { seq } = await db.insert(uploadLog).values(entry).returning({ seq: uploadLog.seq }).get();
      await db.delete(uploadLog).where(lte(uploadLog.seq, seq - UPLOAD_LOG_LENGTH));
      announce({ topic: 'log' });
    },
    latest: (limit) =>
      db
        .select({ at: uploadLog.at, code: uploadLog.code, shortIds: uploadLog.shortIds })
        .from(uploadLog)
        .orderBy(desc(uploadLog.seq))
        .limit(limit),
  };
}

import { mergeChanges, type Change } from '@/lib/changes';
import type { Dependencies } from '@/lib/dependencies';
import type { Clock } from '@/lib/domain/time/moments';
import { createDamage, type Damage } from '@/lib/registration/damage';
import { createForms, type Forms } from '@/lib/registration/forms';
import { createLists, type Lists } from '@/lib/registration/lists';
import { createMistakes, type Mistakes } from '@/lib/registration/mistakes';
import { createRecords, type Records } from '@/lib/registration/records';
import { createSessions, type Sessions } from '@/lib/session/sessions';
import { createSettings, type Settings } from '@/lib/session/settings';
import { UPLOAD_LOG_LENGTH, type UploadLogEntry } from '@/lib/storage/repository/uploadLog';
import { startAutoSync } from '@/lib/sync/autoSync';
import { createCheckIns } from '@/lib/sync/checkIn';
import { createClaims } from '@/lib/sync/claims';
import { createClockWatcher, type ClockWatcher } from '@/lib/sync/clockWatcher';
import { createGate } from '@/lib/sync/gate';
import { createHolds } from '@/lib/sync/holds';
import { createMasterSync, type MasterSync } from '@/lib/sync/masterSync';
import { createMistakeQueue } from '@/lib/sync/mistakeQueue';
import { createResends, type OtherRegistry } from '@/lib/sync/resends';
import { readSyncStatus, type SyncStatus } from '@/lib/sync/syncStatus';
import { createUploader, type Uploader } from '@/lib/sync/uploader';
import type { Source } from '@/utils/signal';

export interface Services {
  forms: Forms;
  records: Records;
  mistakes: Mistakes;
  lists: Lists;
  damage: Damage;
  sessions: Sessions;
  settings: Settings;
  uploader: Uploader;
  masterSync: MasterSync;
  otherRegistry: OtherRegistry;
  clock: ClockWatcher;
  syncStatus(): Promise<SyncStatus>;
  uploadLog(): Promise<UploadLogEntry[]>;
  /** Returns the function that stops it. */
  startAutoSync(): () => void;
  changes: Source<Change>;
  now: Clock;
}

/** One launch of the app, on whatever platform `dependencies` stands for. */
export async function launchServices(dependencies: Dependencies): Promise<Services> {
  const { store, network, now, report } = dependencies;
  const holds = createHolds();
  const settings = createSettings(dependencies);
  const sessions = createSessions(dependencies, settings);
  const claims = createClaims(dependencies, holds);
  const resends = createResends(dependencies);
  const mistakes = createMistakeQueue(dependencies);
  const gate = createGate(dependencies, sessions, settings);
  const uploader = createUploader({
    dependencies,
    claims,
    resends,
    mistakes,
    gate,
    checkIns: createCheckIns(dependencies),
  });
  const clock = createClockWatcher(dependencies);
  const masterSync = createMasterSync(dependencies, sessions);

  // On a full disk the app must still open; every pass tries this again.
  await claims.requeueInterrupted().catch(report);
  await clock.look().catch(report);

  return {
    forms: createForms(dependencies, holds),
    records: createRecords(dependencies, holds),
    mistakes: createMistakes(dependencies, holds),
    lists: createLists(dependencies),
    damage: createDamage(dependencies),
    sessions,
    settings,
    uploader,
    masterSync,
    otherRegistry: resends,
    clock,
    syncStatus: () => readSyncStatus(dependencies, { gate, holds, uploader, masterSync, clock }),
    uploadLog: () => store.read(({ log }) => log.latest(UPLOAD_LOG_LENGTH)),
    startAutoSync() {
      const stops = [
        clock.start(),
        sessions.startTokenChecks(),
        startAutoSync(dependencies, {
          uploader,
          masterSync,
          signedIn: sessions.signedIn,
          claims,
          mistakes,
          released: holds.released,
          settingsChanged: settings.changed,
        }),
      ];
      return () => stops.forEach((stop) => stop());
    },
    changes: mergeChanges(store.changes, {
      settings: [settings.changed],
      holds: [holds.taken, holds.released],
      syncActivity: [uploader.changed, masterSync.changed],
      network: [network],
    }),
    now,
  };
}

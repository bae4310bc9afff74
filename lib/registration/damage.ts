import type { Dependencies } from '@/lib/dependencies';
import type { Viewer } from '@/lib/domain/accounts/session';
import type { DamageReport } from '@/lib/storage/repository/damage';

export interface Damage {
  report(viewer: Viewer): Promise<DamageReport>;
  dismiss(viewer: Viewer): Promise<void>;
}

export function createDamage({ store }: Dependencies): Damage {
  return {
    report: (viewer) => store.read(({ damage }) => damage.report(viewer)),
    dismiss: (viewer) => store.write(({ damage }) => damage.dismiss(viewer)),
  };
}

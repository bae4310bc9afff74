import type { Dependencies } from '@/lib/dependencies';
import type { StoredValues } from '@/lib/storage/repository/values';

export interface Damage {
  losses(): Promise<StoredValues['losses'] | null>;
  dismiss(): Promise<void>;
}

export function createDamage({ store }: Dependencies): Damage {
  return {
    losses: () => store.read(({ values }) => values.get('losses')),
    dismiss: () => store.write(({ values }) => values.set('losses', null)),
  };
}

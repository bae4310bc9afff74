import type { Dependencies } from '@/lib/dependencies';
import type { Losses } from '@/lib/storage/repository/damage';

export interface Damage {
  losses(): Promise<Losses | null>;
  dismiss(): Promise<void>;
}

export function createDamage({ store }: Dependencies): Damage {
  return {
    losses: () => store.read(({ values }) => values.get('losses')),
    dismiss: () => store.write(({ values }) => values.set('losses', null)),
  };
}

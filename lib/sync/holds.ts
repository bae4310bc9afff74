import type { Repository } from '@/lib/storage/repository';
import { createSignal, type Signal, type Source } from '@/utils/signal';

/** Keeps a record from uploading while someone is changing it: once uploaded, it is locked for good. */
export interface Holds {
  /** Holds the record of an open editor, and returns the function that lets go. */
  hold(localId: string): () => void;
  isOpen(localId: string): boolean;
  /** Those of open editors, and of recovered edits that wait for Resume or Discard. */
  heldIds(repository: Repository): Promise<string[]>;
  /** Fires when there may be something new to send. */
  released: Signal;
  taken: Source;
}

export function createHolds(): Holds {
  const editors = new Set<{ localId: string }>();
  const released = createSignal();
  const taken = createSignal();
  const openIds = (): string[] => [...editors].map(({ localId }) => localId);
  return {
    released,
    taken,
    hold(localId) {
      const editor = { localId };
      editors.add(editor);
      taken.emit();
      return () => {
        if (editors.delete(editor)) released.emit();
      };
    },
    isOpen: (localId) => openIds().includes(localId),
    heldIds: async ({ unsaved }) => [...openIds(), ...(await unsaved.heldIds())],
  };
}

import type { Viewer } from '@/lib/domain/accounts/session';
import { createSerialQueue } from '@/utils/serialQueue';
import { createSignal, type Source } from '@/utils/signal';

import { PAGE_SIZE, type ListFilter, type ListRow, type Records } from './records';

export const EVERYONE: ListFilter = { search: '', status: null };

export interface ListState {
  /** The filter that these rows answer, which lags behind a new one until that has been read. */
  filter: ListFilter;
  /** Newest first. */
  rows: ListRow[];
  /** Near spellings, once the last exact match has been loaded. */
  near: ListRow[];
  /** The `seq` that the next page starts below, or null if there is none. */
  next: number | null;
}

/** The rows that the list has loaded. A change re-reads only the records that it names. */
export interface PatientList {
  /** Undefined until the first read ends. */
  state(): ListState | undefined;
  changed: Source;
  show(filter: ListFilter): Promise<void>;
  loadMore(): Promise<void>;
  /** Keeps a row that staff have just edited, though the edit took it out of the filter, until the filter changes. */
  keep(localId: string): Promise<void>;
  refresh(localIds: string[]): Promise<void>;
}

export function createPatientList(records: Records, viewer: Viewer): PatientList {
  const enqueue = createSerialQueue();
  const changed = createSignal();
  const kept = new Set<string>();
  const stale = new Set<string>();
  let wanted = EVERYONE;
  let state: ListState | undefined;

  function publish(next: ListState): void {
    state = next;
    changed.emit();
  }

  async function nearFor({ filter, rows, next }: ListState): Promise<ListRow[]> {
    if (next !== null || !filter.search.trim()) return [];
    return (await records.near(viewer, filter)).filter(({ localId }) => !rows.some((row) => row.localId === localId));
  }

  async function withNextPage(before: ListState): Promise<ListState> {
    const page = await records.page(viewer, before.filter, before.next);
    const loaded = { ...before, rows: [...before.rows, ...page], next: page[PAGE_SIZE - 1]?.seq ?? null };
    return { ...loaded, near: await nearFor(loaded) };
  }

  async function reread(before: ListState, localIds: string[]): Promise<ListState> {
    const { filter, next } = before;
    const [keptIds, otherIds] = [localIds.filter((id) => kept.has(id)), localIds.filter((id) => !kept.has(id))];
    const found = [
      ...(keptIds.length > 0 ? await records.rows(viewer, EVERYONE, keptIds) : []),
      ...(otherIds.length > 0 ? await records.rows(viewer, filter, otherIds) : []),
    ].filter(({ seq }) => seq >= (next ?? 0));
    const isNamed = ({ localId }: ListRow): boolean => localIds.includes(localId);
    const others = before.rows.filter((row) => !isNamed(row));
    const untouched = found.length === 0 && others.length === before.rows.length;
    const patched = untouched ? before : { ...before, rows: [...others, ...found].sort((a, b) => b.seq - a.seq) };
    if (next !== null) return patched.rows.length < PAGE_SIZE / 2 ? withNextPage(patched) : patched;
    // Under a chip, a change of status can bring in a near spelling too.
    const nearMayDiffer = filter.search !== '' && (filter.status !== null || before.near.some(isNamed));
    return nearMayDiffer ? { ...patched, near: await nearFor(patched) } : patched;
  }

  function refresh(localIds: string[]): Promise<void> {
    localIds.forEach((localId) => stale.add(localId));
    return enqueue(async () => {
      const named = [...stale];
      stale.clear();
      if (!state || named.length === 0) return;
      const next = await reread(state, named);
      if (next !== state) publish(next);
    });
  }

  return {
    changed,
    refresh,
    state: () => state,

    show(filter) {
      wanted = filter;
      kept.clear();
      return enqueue(async () => {
        // Keystrokes that came faster than their searches need only the last.
        if (wanted === filter) publish(await withNextPage({ filter, rows: [], near: [], next: null }));
      });
    },

    loadMore() {
      const asked = state?.next;
      return enqueue(async () => {
        if (state && state.next !== null && state.next === asked) publish(await withNextPage(state));
      });
    },

    keep(localId) {
      kept.add(localId);
      return refresh([localId]);
    },
  };
}

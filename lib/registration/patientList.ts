import type { Viewer } from '@/lib/domain/accounts/session';
import { createSerialQueue } from '@/utils/serialQueue';
import { createSignal, type Source } from '@/utils/signal';

import { FIRST_NEAR, PAGE_SIZE, type ListFilter, type ListRow, type Records } from './records';

export const EVERYONE: ListFilter = { search: '', status: null };

export function isSearching({ search }: ListFilter): boolean {
  return search.trim() !== '';
}

export interface ListState {
  /** The filter that these rows answer, which lags behind a new one until that has been read. */
  filter: ListFilter;
  /** Newest first. */
  rows: ListRow[];
  /** Near spellings, once the last exact match has been loaded. */
  near: ListRow[];
  /** The `seq` that the next page starts below, or null if there is none. */
  next: number | null;
  /** How many near spellings to read. */
  nearLimit: number;
  /** Whether `loadMore` may find more rows or more near spellings. */
  hasMore: boolean;
}

/** The rows that the list has loaded. A change re-reads only the records that it names. */
export interface PatientList {
  /** Undefined until the first read ends. */
  state(): ListState | undefined;
  changed: Source;
  show(filter: ListFilter): Promise<void>;
  loadMore(): Promise<void>;
  refresh(localIds: string[]): Promise<void>;
}

type ExactRows = Omit<ListState, 'near' | 'hasMore'>;

function needsNear({ filter, next }: ExactRows): boolean {
  return next === null && isSearching(filter);
}

function notAmong(rows: ListRow[], near: ListRow[]): ListRow[] {
  return near.filter(({ localId }) => !rows.some((row) => row.localId === localId));
}

export function createPatientList(records: Records, viewer: Viewer): PatientList {
  const enqueue = createSerialQueue();
  const changed = createSignal();
  const stale = new Set<string>();
  let wanted = EVERYONE;
  let state: ListState | undefined;

  function publish(next: ListState): void {
    state = next;
    changed.emit();
  }

  async function withNear(exact: ExactRows): Promise<ListState> {
    const { filter, rows, next, nearLimit } = exact;
    if (!needsNear(exact)) return { ...exact, near: [], hasMore: next !== null };
    const found = await records.near(viewer, filter, nearLimit);
    return { ...exact, near: notAmong(rows, found), hasMore: found.length === nearLimit };
  }

  async function readNextPage(before: ExactRows): Promise<ExactRows> {
    const page = await records.page(viewer, before.filter, before.next);
    return { ...before, rows: [...before.rows, ...page], next: page[PAGE_SIZE - 1]?.seq ?? null };
  }

  function withNextPage(before: ExactRows): Promise<ListState> {
    return readNextPage(before).then(withNear);
  }

  async function showFirstPage(filter: ListFilter): Promise<void> {
    const exact = await readNextPage({ filter, rows: [], next: null, nearLimit: FIRST_NEAR });
    // Exact matches don't wait for near spellings. The last search's stay meanwhile, or they would blink at each key.
    if (exact.rows.length > 0 && needsNear(exact)) {
      publish({ ...exact, near: notAmong(exact.rows, state?.near ?? []), hasMore: false });
    }
    publish(await withNear(exact));
  }

  /** Near spellings come by likeness, which gives no place to go on from, so more means reading a longer list. */
  function withMore(before: ListState): Promise<ListState> {
    return before.next === null
      ? withNear({ ...before, nearLimit: before.nearLimit + PAGE_SIZE })
      : withNextPage(before);
  }

  async function reread(before: ListState, localIds: string[]): Promise<ListState> {
    const { filter, next } = before;
    const found = (await records.rows(viewer, filter, localIds)).filter(({ seq }) => seq >= (next ?? 0));
    const isNamed = ({ localId }: ListRow): boolean => localIds.includes(localId);
    const others = before.rows.filter((row) => !isNamed(row));
    const untouched = found.length === 0 && others.length === before.rows.length;
    const patched = untouched ? before : { ...before, rows: [...others, ...found].sort((a, b) => b.seq - a.seq) };
    if (next !== null) return patched.rows.length < PAGE_SIZE / 2 ? withNextPage(patched) : patched;
    // An edit can make any record a near spelling, and under a chip so can a change of status.
    return isSearching(filter) ? withNear(patched) : patched;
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
      return enqueue(async () => {
        // Keystrokes that came faster than their searches need only the last.
        if (wanted === filter) await showFirstPage(filter);
      });
    },

    loadMore() {
      const asked = state;
      return enqueue(async () => {
        // A scroll asks many times for the same page.
        const isSameEnd = state?.next === asked?.next && state?.nearLimit === asked?.nearLimit;
        if (state?.hasMore && state.filter === asked?.filter && isSameEnd) publish(await withMore(state));
      });
    },
  };
}

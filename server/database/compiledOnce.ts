import type { Compilable, CompiledQuery } from 'kysely';

import type { Database } from './tables';

type Read = (args: unknown[]) => unknown;

/** Stands for one of a query's values while it is compiled. */
class Slot {
  constructor(readonly read: Read) {}
}

/** The same lists and objects, with a slot in place of each value. */
function slotsFor(value: unknown, read: Read): unknown {
  if (typeof value !== 'object' || value === null) return new Slot(read);
  const slots = Object.entries(value).map(([key, inner]) => {
    const readInner: Read = (args) => (read(args) as Record<string, unknown>)[key];
    return [key, slotsFor(inner, readInner)] as const;
  });
  return Array.isArray(value) ? slots.map(([, slot]) => slot) : Object.fromEntries(slots);
}

/**
 * For the queries of every upload, which Kysely takes longer to build than SQLite to run. `build` is called once for
 * each engine and each length of a list. It gets stand-ins, so it must put its arguments in the query as they are, and
 * an object must have the same keys in every call.
 */
export function compiledOnce<Args extends unknown[], Row>(
  build: (db: Database, ...args: Args) => Compilable<Row>,
): (db: Database, ...args: Args) => Promise<Row[]> {
  const queries = new Map<string, CompiledQuery<Row>>();
  return async (db, ...args) => {
    const lengths = args.map((arg) => (Array.isArray(arg) ? arg.length : ''));
    const shape = [db.getExecutor().adapter.constructor.name, ...lengths].join();
    const query = queries.get(shape) ?? build(db, ...(slotsFor(args, (all) => all) as Args)).compile();
    queries.set(shape, query);
    const parameters = query.parameters.map((value) => (value instanceof Slot ? value.read(args) : value));
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}

import type { Compilable, CompiledQuery } from 'kysely';

import type { Database } from './tables';

type Read = (args: unknown[]) => unknown;

/** Stands for one of a query's values while it is compiled. */
class Slot {
  constructor(readonly read: Read) {}
}

interface Template<Row> {
  query: CompiledQuery<Row>;
  /** One for each of its parameters. */
  reads: Read[];
}

/** The same lists and objects, with a slot in place of each value. */
function slotsFor(value: unknown, read: Read): unknown {
  if (typeof value !== 'object' || value === null) return new Slot(read);
  if (Array.isArray(value)) return value.map((item, at) => slotsFor(item, (args) => (read(args) as unknown[])[at]));
  const readOf =
    (key: string): Read =>
    (args) =>
      (read(args) as Record<string, unknown>)[key];
  return Object.fromEntries(Object.entries(value).map(([key, inner]) => [key, slotsFor(inner, readOf(key))]));
}

function templateOf<Row>(query: CompiledQuery<Row>): Template<Row> {
  return { query, reads: query.parameters.map((value) => (value instanceof Slot ? value.read : () => value)) };
}

/**
 * For the queries of every upload, which Kysely takes longer to build than SQLite to run. `build` is called once for
 * each engine and each length of a list. It gets stand-ins, so it must put its arguments in the query as they are, and
 * an object must have the same keys in every call.
 */
export function compiledOnce<Args extends unknown[], Row>(
  build: (db: Database, ...args: Args) => Compilable<Row>,
): (db: Database, ...args: Args) => Promise<Row[]> {
  const templates = new Map<string, Template<Row>>();
  return async (db, ...args) => {
    const lengths = args.map((arg) => (Array.isArray(arg) ? arg.length : ''));
    const shape = [db.getExecutor().adapter.constructor.name, ...lengths].join();
    const template = templates.get(shape) ?? templateOf(build(db, ...(slotsFor(args, (all) => all) as Args)).compile());
    templates.set(shape, template);
    const parameters = template.reads.map((read) => read(args));
    return (await db.executeQuery<Row>({ ...template.query, parameters })).rows;
  };
}

/** The search alone has over a hundred shapes, by its words, its user and its chip. */
const STATEMENTS_KEPT = 256;

export interface StatementCache<Statement> {
  use<Result>(sql: string, run: (statement: Statement) => Promise<Result>): Promise<Result>;
  clear(): Promise<void>;
}

/** Keeps the statements that were used last, since preparing one can take longer than running it. */
export function createStatementCache<Statement>(
  prepare: (sql: string) => Promise<Statement>,
  finalize: (statement: Statement) => Promise<void>,
): StatementCache<Statement> {
  // The longest unused comes first.
  const idle = new Map<string, Statement>();

  async function trimTo(size: number): Promise<void> {
    for (const [sql, statement] of idle) {
      if (idle.size <= size) return;
      idle.delete(sql);
      await finalize(statement);
    }
  }

  return {
    clear: () => trimTo(0),
    async use(sql, run) {
      const statement = idle.get(sql) ?? (await prepare(sql));
      idle.delete(sql);
      const result = await run(statement).catch((error: unknown) =>
        finalize(statement).then(() => Promise.reject(error)),
      );
      idle.set(sql, statement);
      await trimTo(STATEMENTS_KEPT);
      return result;
    },
  };
}

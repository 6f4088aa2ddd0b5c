// Keeps the most recently used read statements of a SQLite connection prepared.

export const MAX_STATEMENT_COUNT = 100;

// A statement holds its column names, which a change of the schema or its rollback can make stale.
const SCHEMA_CHANGE_PATTERN = /\b(ALTER|CREATE|DROP|ROLLBACK)\b/i;

/**
 * Returns connection with the method getAll(source, parameters).
 * @param prepareQuery Takes SQL and resolves to `{ getAll(parameters), finalize() }`; both methods are async.
 */
export function addStatementCache(connection, prepareQuery) {
  // In order of use. A statement is absent while it runs, so overlapping reads never share a cursor.
  const idleStatements = new Map();

  // finalize only repeats the error of a failed step, with less detail.
  const finalizeStatements = (statements) => Promise.allSettled(statements.map((statement) => statement.finalize()));

  function takeStatement(source) {
    const statement = idleStatements.get(source);
    idleStatements.delete(source);
    return statement;
  }

  async function releaseStatement(source, statement) {
    const [oldestSource] = idleStatements.keys();
    const evictedStatement =
      takeStatement(source) ?? (idleStatements.size === MAX_STATEMENT_COUNT && takeStatement(oldestSource));
    idleStatements.set(source, statement);
    if (evictedStatement) await finalizeStatements([evictedStatement]);
  }

  const clearStatements = () => finalizeStatements([...idleStatements.keys()].map(takeStatement));

  const guardSchemaChange = (execute) => async (source, parameters) => {
    if (SCHEMA_CHANGE_PATTERN.test(source)) await clearStatements();
    return execute(source, parameters);
  };

  return {
    ...connection,
    executeScript: guardSchemaChange(connection.executeScript),
    run: guardSchemaChange(connection.run),

    async getAll(source, parameters) {
      const statement = takeStatement(source) ?? (await prepareQuery(source));
      try {
        const rows = await statement.getAll(parameters);
        await releaseStatement(source, statement);
        return rows;
      } catch (error) {
        await finalizeStatements([statement]);
        throw error;
      }
    },

    async close() {
      await clearStatements();
      await connection.close();
    },
  };
}

import initSqlJs from 'sql.js';

const sqlJs = initSqlJs();

/** Real SQLite in memory. Set `beforeStatement` to a function that throws in order to inject a fault. */
export async function openTestConnection(fileBytes = undefined) {
  const database = new (await sqlJs).Database(fileBytes);
  const connection = {
    beforeStatement: (_sql) => undefined,
    async executeScript(sql) {
      connection.beforeStatement(sql);
      database.exec(sql);
    },
    async executeQuery(sql, parameters = []) {
      connection.beforeStatement(sql);
      const statement = database.prepare(sql, parameters);
      try {
        const rows = [];
        while (statement.step()) rows.push(statement.getAsObject());
        return rows;
      } finally {
        statement.free();
      }
    },
    /** The database file. Exporting reopens the connection, which resets its pragmas. */
    exportFile: () => database.export(),
  };
  return connection;
}

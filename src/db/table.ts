import type { SqlConnection, SqlValue } from '../ports/sql';

/** How a field is stored: as it is, as 0 or 1, or as JSON text. */
type ColumnType = 'scalar' | 'boolean' | 'json';

export interface Table<Row> {
  /** A SELECT whose one value is the matching rows as a JSON array. */
  buildSelect: (condition?: string) => string;
  /** `condition` is SQL from the source code; values go in `parameters`. */
  selectRows: (sql: SqlConnection, condition?: string, parameters?: SqlValue[]) => Promise<Row[]>;
  upsertRows: (sql: SqlConnection, rows: readonly Row[]) => Promise<void>;
  deleteRows: (sql: SqlConnection, ids: readonly string[]) => Promise<void>;
}

/** Bounds the size of one statement's JSON parameter. */
const ROWS_PER_STATEMENT = 2000;

function buildJsonExpression(column: string, type: ColumnType): string {
  if (type === 'boolean') return `json(iif("${column}", 'true', 'false'))`;
  return type === 'json' ? `json("${column}")` : `"${column}"`;
}

/**
 * Typed access to a table whose columns are named like the row's fields. Rows cross to and from
 * SQLite as one JSON text, which costs one native call instead of one for each value.
 */
export function defineTable<Row extends { id: string }>(
  name: string,
  columnTypes: Record<keyof Row, ColumnType>,
): Table<Row> {
  const columns = Object.keys(columnTypes);
  const jsonFields = Object.entries<ColumnType>(columnTypes).map(
    ([column, type]) => `'${column}', ${buildJsonExpression(column, type)}`,
  );
  const assignments = columns
    .filter((column) => column !== 'id')
    .map((column) => `"${column}" = excluded."${column}"`);
  const selectStatement = `SELECT json_group_array(json_object(${jsonFields.join(', ')})) AS json FROM ${name}`;
  // SQLite needs a WHERE clause to tell ON CONFLICT from a join's ON.
  const upsertStatement = `
    INSERT INTO ${name} (${columns.map((column) => `"${column}"`).join(', ')})
    SELECT ${columns.map((column) => `value ->> '${column}'`).join(', ')} FROM json_each(?) WHERE true
    ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`;

  const buildSelect = (condition = 'true'): string => `${selectStatement} WHERE ${condition}`;

  return {
    buildSelect,
    async selectRows(sql, condition, parameters = []) {
      const [result] = await sql.executeQuery<{ json: string }>(buildSelect(condition), parameters);
      return JSON.parse(result?.json ?? '[]') as Row[];
    },
    async upsertRows(sql, rows) {
      for (let offset = 0; offset < rows.length; offset += ROWS_PER_STATEMENT) {
        await sql.executeQuery(upsertStatement, [
          JSON.stringify(rows.slice(offset, offset + ROWS_PER_STATEMENT)),
        ]);
      }
    },
    async deleteRows(sql, ids) {
      if (ids.length === 0) return;
      await sql.executeQuery(`DELETE FROM ${name} WHERE id IN (SELECT value FROM json_each(?))`, [
        JSON.stringify(ids),
      ]);
    },
  };
}

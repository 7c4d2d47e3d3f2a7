import type { SqlConnection } from '../ports/sql';
import type { Settings } from '../schedule/settings';

export async function readSettings(sql: SqlConnection): Promise<Partial<Settings>> {
  const rows = await sql.executeQuery<{ key: string; value: string }>('SELECT key, value FROM settings');
  return Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)]));
}

/** One statement, so it is atomic without a transaction. */
export async function writeSettings(sql: SqlConnection, settings: Partial<Settings>): Promise<void> {
  const entries = Object.entries(settings).map(([key, value]) => [key, JSON.stringify(value)]);
  await sql.executeQuery(
    `INSERT INTO settings (key, value) SELECT value ->> 0, value ->> 1 FROM json_each(?) WHERE true
     ON CONFLICT (key) DO UPDATE SET value = excluded.value`,
    [JSON.stringify(entries)],
  );
}

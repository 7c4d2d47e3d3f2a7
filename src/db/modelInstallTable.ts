import type { SqlConnection } from '../ports/sql';
import { ABSENT_INSTALL, type ModelInstall } from '../schedule/modelInstall';
import { defineTable } from './table';

const modelInstalls = defineTable<ModelInstall>('modelInstalls', {
  id: 'scalar',
  displayName: 'scalar',
  sizeBytes: 'scalar',
  version: 'scalar',
  state: 'scalar',
  progress: 'scalar',
  localPath: 'scalar',
  problem: 'scalar',
  hasUnfinishedLoad: 'boolean',
});

export async function readModelInstall(sql: SqlConnection): Promise<ModelInstall> {
  const [install] = await modelInstalls.selectRows(sql);
  return install ?? ABSENT_INSTALL;
}

export function writeModelInstall(sql: SqlConnection, install: ModelInstall): Promise<void> {
  return modelInstalls.upsertRows(sql, [install]);
}

export async function writeUnfinishedLoad(sql: SqlConnection, hasUnfinishedLoad: boolean): Promise<void> {
  await sql.executeQuery('UPDATE modelInstalls SET hasUnfinishedLoad = ?', [Number(hasUnfinishedLoad)]);
}

import { sql } from 'kysely';
import { OperatorError } from '../errors.ts';
import type { Settings } from '../settings.ts';
import type { Database } from './database.ts';
import { lockClinic } from './sql.ts';
import * as initial from './migrations/001-initial.ts';
import type { Db } from './tables.ts';

const MIGRATIONS = [initial];

/** Applies what is missing in one transaction, so that a failed upgrade changes nothing. */
async function migrate(db: Db): Promise<void> {
  await db.transaction().execute(async (tx) => {
    await lockClinic(tx);
    await sql`create table if not exists migrations (version integer primary key)`.execute(tx);
    const applied = (await sql`select version from migrations`.execute(tx)).rows.length;
    if (applied > MIGRATIONS.length) {
      throw new OperatorError('This database was written by a newer release. Install that release.');
    }
    for (const [index, { statements }] of MIGRATIONS.entries()) {
      if (index < applied) continue;
      for (const statement of statements) await sql.raw(statement).execute(tx);
      await sql`insert into migrations values (${index + 1})`.execute(tx);
    }
  });
}

export async function openDatabase(settings: Pick<Settings, 'databaseUrl' | 'dataDir'>): Promise<Database> {
  const database = settings.databaseUrl
    ? (await import('./postgres.ts')).openPostgres(settings.databaseUrl)
    : await (await import('./embedded.ts')).openEmbedded(settings.dataDir);
  try {
    await migrate(database.db);
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}

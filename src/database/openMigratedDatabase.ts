import type { AppDependencies, SqlDatabase } from '../types/dependencies';

export interface DatabaseDefinition {
  name: string;
  /** The SQL at index `n` upgrades `user_version` n to n + 1. A released entry never changes. */
  migrations: readonly string[];
}

export type DatabaseFault = 'damaged' | 'full' | 'newerVersion' | 'unavailable';

class NewerVersionError extends Error {}

/** Classifies a failure by SQLite's message text, which is all that expo-sqlite passes on. */
export function getDatabaseFault(error: unknown): DatabaseFault {
  if (error instanceof NewerVersionError) return 'newerVersion';
  const message = String(error);
  // A SyntaxError comes from a JSON column that no longer parses.
  if (error instanceof SyntaxError || /malformed|not a database/i.test(message)) return 'damaged';
  return /disk is full|no space left/i.test(message) ? 'full' : 'unavailable';
}

async function migrateDatabase(
  database: SqlDatabase,
  { name, migrations }: DatabaseDefinition,
): Promise<void> {
  const [{ user_version: storedVersion }] = await database.getAllAsync<{ user_version: number }>(
    'PRAGMA user_version',
    [],
  );
  if (storedVersion > migrations.length) {
    throw new NewerVersionError(`user_version ${storedVersion} of ${name} exceeds ${migrations.length}`);
  }
  // In WAL mode an interrupted write rolls back, and NORMAL saves an fsync per transaction.
  await database.execAsync('PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL');
  for (let version = storedVersion; version < migrations.length; version += 1) {
    await database.withTransactionAsync(() =>
      database.execAsync(`${migrations[version]}; PRAGMA user_version = ${version + 1}`),
    );
  }
}

/** Opens a database and applies its pending migrations. On failure it is closed and left as it was. */
export async function openMigratedDatabase(
  { openDatabase }: Pick<AppDependencies, 'openDatabase'>,
  definition: DatabaseDefinition,
): Promise<SqlDatabase> {
  const database = await openDatabase(definition.name);
  try {
    await migrateDatabase(database, definition);
    return database;
  } catch (error) {
    await database.closeAsync();
    throw error;
  }
}

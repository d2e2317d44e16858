import path from 'node:path';

/** Applies the pending SQL migrations. Instances that start together wait on an advisory lock. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  // node-pg-migrate is published as an ES module only.
  const { runner } = await import('node-pg-migrate');
  await runner({
    databaseUrl: { connectionString: databaseUrl, connectionTimeoutMillis: 10_000 },
    dir: path.join(__dirname, '../../migrations'),
    direction: 'up',
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    singleTransaction: true,
    logger: { info: () => {}, warn: console.warn, error: console.error },
  });
}

import { randomBytes } from 'node:crypto';

import { Client } from 'pg';

async function runQuery(connectionString: string, sql: string): Promise<unknown[]> {
  const client = new Client({ connectionString });
  await client.connect();
  try {
    return (await client.query(sql)).rows;
  } finally {
    await client.end();
  }
}

export type TestDatabase = Awaited<ReturnType<typeof createTestDatabase>>;

/** Creates an empty, throwaway database on the server at `DATABASE_URL`. */
export async function createTestDatabase() {
  const serverUrl = process.env.DATABASE_URL;
  if (!serverUrl) {
    throw new Error('DATABASE_URL is not set');
  }
  const name = `vierfeld_test_${randomBytes(6).toString('hex')}`;
  const url = new URL(serverUrl);
  url.pathname = `/${name}`;
  await runQuery(serverUrl, `CREATE DATABASE ${name}`);

  return {
    url: url.href,
    runQuery: (sql: string) => runQuery(url.href, sql),
    async startOutage() {
      await runQuery(serverUrl, `ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
      await runQuery(
        serverUrl,
        `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = '${name}'`,
      );
    },
    endOutage: () => runQuery(serverUrl, `ALTER DATABASE ${name} ALLOW_CONNECTIONS true`),
    dropDatabase: () => runQuery(serverUrl, `DROP DATABASE ${name} WITH (FORCE)`),
  };
}

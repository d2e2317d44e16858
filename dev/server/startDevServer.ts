import path from 'node:path';

import { migrateDatabase } from '../../server/src/database/migrateDatabase';
import { createPostgresOrderRepository } from '../../server/src/database/postgresOrderRepository';
import { createDevApp } from './devApp';
import { createMemoryOrderRepository } from './memoryOrderRepository';

const DEFAULT_PORT = 8787;
const DEFAULT_PACK_DIRECTORY = path.join(__dirname, '../../content/dist');

/** The defaults come from `PORT`, `HOST`, `DATABASE_URL` and `PACK_DIRECTORY`. */
export interface DevServerOptions {
  port?: number;
  host?: string;
  databaseUrl?: string;
  packDirectory?: string;
}

export interface DevServer {
  url: string;
  port: number;
  close(): Promise<void>;
}

/** Starts the dev backend and prints one line with its address and its order storage. */
export async function startDevServer({
  port = Number(process.env.PORT || DEFAULT_PORT),
  host = process.env.HOST || '0.0.0.0',
  databaseUrl = process.env.DATABASE_URL,
  packDirectory = process.env.PACK_DIRECTORY || DEFAULT_PACK_DIRECTORY,
}: DevServerOptions = {}): Promise<DevServer> {
  if (databaseUrl) {
    await migrateDatabase(databaseUrl);
  }
  const postgresRepository = databaseUrl ? createPostgresOrderRepository(databaseUrl) : null;
  const repository = postgresRepository ?? createMemoryOrderRepository();
  const app = await createDevApp({ repository, packDirectory });
  app.addHook('onClose', async () => postgresRepository?.close());

  const url = await app.listen({ port, host });
  const storage = databaseUrl ? 'PostgreSQL' : 'memory; set DATABASE_URL to use PostgreSQL';
  console.log(`Dev backend: ${url} (orders in ${storage})`);
  return { url, port: Number(new URL(url).port), close: () => app.close() };
}

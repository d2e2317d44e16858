import path from 'node:path';

import { migrateDatabase } from '../../server/src/database/migrateDatabase';
import { createPostgresOrderRepository } from '../../server/src/database/postgresOrderRepository';
import { createDevApp } from './devApp';
import { createMemoryOrderRepository } from './memoryOrderRepository';

const DEFAULT_PORT = 8787;
const DEFAULT_PACK_DIRECTORY = path.join(__dirname, '../../content/dist');

/** The defaults come from `PORT` and `HOST`. */
interface DevServerOptions {
  port?: number;
  host?: string;
}

interface DevServer {
  port: number;
  close(): Promise<void>;
}

/** Starts the dev backend and prints one line with its address and its order storage. */
export async function startDevServer({
  port = Number(process.env.PORT || DEFAULT_PORT),
  host = process.env.HOST || '0.0.0.0',
}: DevServerOptions = {}): Promise<DevServer> {
  const databaseUrl = process.env.DATABASE_URL;
  const packDirectory = process.env.PACK_DIRECTORY || DEFAULT_PACK_DIRECTORY;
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
  return { port: Number(new URL(url).port), close: () => app.close() };
}

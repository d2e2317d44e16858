import {
  createPostgresOrderRepository,
  type PostgresOrderRepository,
} from '../src/database/postgresOrderRepository';
import { testOrderRepositoryContract } from './orderRepositoryContract';
import { startServerProcess } from './serverProcess';
import { createTestDatabase, type TestDatabase } from './testDatabase';

let database: TestDatabase;
let repository: PostgresOrderRepository;

beforeAll(async () => {
  database = await createTestDatabase();
  repository = createPostgresOrderRepository(database.url);
  // Jest cannot load the migration runner, an ES module, so a server start applies the migrations.
  const server = await startServerProcess(database.url);
  await server.stopProcess();
});

afterAll(async () => {
  await repository.close();
  await database.dropDatabase();
});

testOrderRepositoryContract(() => repository);

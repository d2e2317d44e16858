import { startDevServer } from './startDevServer';

startDevServer().catch((error: unknown) => {
  console.error(`The dev backend failed to start. ${String(error)}`);
  process.exit(1);
});

import { runCommand } from '../../server/src/runCommand';
import { startDevServer } from './startDevServer';

runCommand(async () => {
  await startDevServer();
});

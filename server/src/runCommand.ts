import { describeError } from './errors';

/** Runs an entry point. A failure prints its message and exits with status 1. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    console.error(describeError(error));
    process.exit(1);
  });
}

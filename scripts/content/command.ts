import { type Finding, formatFinding, isError } from './finding';

export const CONTENT_DIRECTORY_OPTION = { type: 'string', default: 'content' } as const;
export const TOPIC_OPTION = { type: 'string', multiple: true } as const;

function printFindings(findings: Finding[]): void {
  const errors = findings.filter(isError);
  const warnings = findings.filter((finding) => !isError(finding));
  for (const finding of [...warnings, ...errors]) console.log(formatFinding(finding));
  console.log(`Errors: ${errors.length}, warnings: ${warnings.length}`);
}

/** A reader such as `head` may close the pipe before all findings are written. */
function ignoreBrokenPipe(error: NodeJS.ErrnoException): void {
  if (error.code !== 'EPIPE') throw error;
}

/** Prints the findings of `command`. The exit code is 1 for an error finding, 2 for an exception. */
export function runCommand(command: () => Finding[]): void {
  process.stdout.on('error', ignoreBrokenPipe);
  try {
    const findings = command();
    printFindings(findings);
    if (findings.some(isError)) process.exitCode = 1;
  } catch (error) {
    console.error(String(error));
    process.exitCode = 2;
  }
}

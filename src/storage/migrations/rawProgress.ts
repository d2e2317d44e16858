/** Unvalidated JSON: the attempt log, and each progress value under its name. */
export interface RawProgress extends Record<string, unknown> {
  attempts: unknown[];
}

export interface SourceLocation {
  file: string;
  line: number;
  /** An ID, or a label such as `scenario bakery-start` or `§ 22`. */
  entry?: string;
}

export interface Finding {
  severity: 'error' | 'warning';
  rule: string;
  location: SourceLocation;
  message: string;
}

export function createError(rule: string, location: SourceLocation, message: string): Finding {
  return { severity: 'error', rule, location, message };
}

export function createWarning(rule: string, location: SourceLocation, message: string): Finding {
  return { severity: 'warning', rule, location, message };
}

export function convertToWarning(finding: Finding): Finding {
  return { ...finding, severity: 'warning' };
}

export function isError(finding: Finding): boolean {
  return finding.severity === 'error';
}

export function formatLocation({ file, line, entry }: SourceLocation): string {
  const position = `${file}:${line}`;
  return entry === undefined ? position : `${position} (${entry})`;
}

export function formatFinding({ severity, rule, location, message }: Finding): string {
  return `${severity} ${formatLocation(location)} [${rule}] ${message}`;
}

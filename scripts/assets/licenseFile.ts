const COPYRIGHT_LINE_PATTERN = /^[ \t]*Copyright\s+(\([cC]\)|©|\d{4}).*$/gm;

export interface LicenseFile {
  /** The file's copyright lines; empty if it has none. */
  copyright: string;
  /** The remaining text, with one line per paragraph so that it wraps on a phone. */
  text: string;
}

export function parseLicenseFile(fileContent: string): LicenseFile {
  const copyrightLines = fileContent.match(COPYRIGHT_LINE_PATTERN) ?? [];
  const paragraphs = fileContent
    .replace(COPYRIGHT_LINE_PATTERN, '')
    .replace(/^[-=]{3,}/gm, '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter((paragraph) => paragraph !== '');
  return {
    copyright: copyrightLines.map((line) => line.trim()).join('\n'),
    text: paragraphs.join('\n\n'),
  };
}

/** A4 with a margin of 20 mm, in points. */
export const PDF_PAGE = { width: 595, height: 842, margin: 57 };

const PAGE_RULE = `@page {
  size: A4;
  margin: ${PDF_PAGE.margin}pt;
  @bottom-right { content: counter(page) " / " counter(pages); font: 9pt sans-serif; }
}
@page :first { @bottom-right { content: none; } }`;

/** Adds the page size, margins and page numbers in the form that Chromium prints. */
export function addPageRule(html: string): string {
  return html.replace('</head>', `<style>${PAGE_RULE}</style></head>`);
}

import { XMLParser } from 'fast-xml-parser';

export interface Section {
  /** For example `§ 22` or `Art. 12`. Annexes and repealed ranges keep their heading. */
  label: string;
  title: string;
  text: string;
  /** The text of each Absatz by its number, for example `1a`. */
  paragraphs: Map<string, string>;
}

/** The parts of a `norm` element of gii-norm.dtd that are read. An empty element has no children. */
interface NormElement {
  metadaten?: { enbez?: string; titel?: string };
  textdaten?: { text?: { Content?: { P?: string[] } } };
}

const PARAGRAPH_PATH = 'dokumente.norm.textdaten.text.Content.P';
const PARAGRAPH_NUMBER = /^\((\d+[a-z]?)\)/;

const parser = new XMLParser({
  parseTagValue: false,
  // These elements have mixed content, whose order is preserved only in their raw markup.
  stopNodes: [PARAGRAPH_PATH, 'dokumente.norm.metadaten.titel'],
  isArray: (name) => name === 'norm' || name === 'P',
});

function stripMarkup(markup: string): string {
  return markup
    .replace(/<[^>]*>|&#?\w+;/g, ' ')
    .replaceAll('\u00ad', '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** A block without a leading number continues the preceding Absatz. */
function groupParagraphs(blocks: string[]): Map<string, string> {
  const paragraphs = new Map<string, string>();
  let number: string | undefined;
  for (const block of blocks) {
    number = PARAGRAPH_NUMBER.exec(block)?.[1] ?? number;
    if (number !== undefined)
      paragraphs.set(number, `${paragraphs.get(number) ?? ''} ${block}`.trim());
  }
  return paragraphs;
}

function parseSection({ metadaten, textdaten }: NormElement): Section {
  const blocks = (textdaten?.text?.Content?.P ?? []).map(stripMarkup);
  return {
    label: stripMarkup(metadaten?.enbez ?? '').replace(/^Art /, 'Art. '),
    title: stripMarkup(metadaten?.titel ?? ''),
    text: blocks.join(' ').trim(),
    paragraphs: groupParagraphs(blocks),
  };
}

/** Parses a statute in the XML format of gesetze-im-internet.de. */
export function parseStatute(xml: string): Section[] {
  const document: { dokumente?: { norm?: NormElement[] } } = parser.parse(xml);
  return (document.dokumente?.norm ?? []).map(parseSection);
}

import { COLOR_SCHEMES } from '../../../constants/theme';

const colors = COLOR_SCHEMES.light;

/** Uses borders in place of backgrounds, which a WebView may omit in print. */
export const CONCEPT_CSS = `
body { margin: 0; font: 10.5pt/1.45 "Helvetica Neue", Roboto, Arial, sans-serif; color: ${colors.text}; overflow-wrap: anywhere; -webkit-text-size-adjust: none; }
h1, h2, h3, p { margin: 0; }
p, td { white-space: pre-line; }
h2 { margin-bottom: 3mm; padding-bottom: 1.5mm; border-bottom: 1pt solid ${colors.primary}; font-size: 13pt; }
h2 span { margin-right: 3mm; color: ${colors.primary}; }
h3, th { font-size: 9pt; color: ${colors.textSubdued}; text-align: left; }
h2, h3 { page-break-after: avoid; }
section { margin-bottom: 8mm; }
.entry { margin-bottom: 3mm; }
.entry, tr { page-break-inside: avoid; }
.objective { padding-left: 3mm; border-left: 2pt solid ${colors.primary}; font-weight: bold; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; font-size: 10pt; }
th, td { padding: 2mm 3mm 2mm 0; border-bottom: 0.5pt solid ${colors.controlBorder}; vertical-align: top; }
section td { -webkit-hyphens: auto; hyphens: auto; }
.number { width: 7mm; }
.phase { width: 45mm; }
.minutes { width: 18mm; padding-right: 0; text-align: right; }
header { padding-top: 25mm; }
header + section { page-break-before: always; }
header h1 { margin: 3mm 0 16mm; font-size: 26pt; line-height: 1.2; }
header table { margin-bottom: 30mm; font-size: 11pt; }
header th { width: 42mm; font: inherit; }
header td { white-space: normal; }
.exam { margin-bottom: 22mm; color: ${colors.textSubdued}; }
.kind { font-size: 13pt; font-weight: bold; color: ${colors.primary}; }
.signatures { display: flex; gap: 12mm; margin-top: 20mm; }
.signatures p { flex: 1; padding-top: 1mm; border-top: 0.5pt solid ${colors.text}; font-size: 9pt; }
`;

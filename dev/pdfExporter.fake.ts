import { addPageRule } from '../src/services/pdfPage';
import type { PdfExporter } from '../src/services/services';

/** Replaces the share sheet with a new tab and the browser's print dialog. */
export const browserPdfExporter: PdfExporter = {
  async sharePdf(_fileName, html) {
    const tab = window.open();
    if (!tab) throw new Error('The browser blocked the print tab');
    tab.document.write(addPageRule(html));
    tab.document.close();
    tab.print();
  },
};

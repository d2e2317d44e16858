import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { recreateExportDirectory } from './exportDirectory';
import { addPageRule, PDF_PAGE } from './pdfPage';
import type { PdfExporter } from './services';

export const devicePdfExporter: PdfExporter = {
  async sharePdf(fileName, html) {
    const { width, height, margin } = PDF_PAGE;
    const { base64 } = await printToFileAsync({
      // Android takes the margins from CSS, and iOS from `margins`. Both default to US Letter.
      html: Platform.OS === 'android' ? addPageRule(html) : html,
      margins: { top: margin, right: margin, bottom: margin, left: margin },
      width,
      height,
      // Android's WebView would otherwise apply the system's font scale.
      textZoom: 100,
      // The printed file has a random name, and lies outside the cache that Expo Go lets an app read.
      base64: true,
    });
    if (!base64) throw new Error('printToFileAsync returned no base64 data');
    const file = new File(recreateExportDirectory('pdf-export'), fileName);
    file.write(base64, { encoding: 'base64' });
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};

import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { devicePdfExporter } from './devicePdfExporter';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const HTML = '<html><head></head><body>Konzept</body></html>';

beforeEach(() => {
  jest.mocked(printToFileAsync).mockResolvedValue({
    uri: 'file:///Print/random.pdf',
    numberOfPages: 1,
    base64: btoa('%PDF-1.4'),
  });
});

test('prints on A4 with margins of 20 mm', async () => {
  await devicePdfExporter.sharePdf('Konzept.pdf', HTML);

  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      width: 595,
      height: 842,
      margins: { top: 57, right: 57, bottom: 57, left: 57 },
    }),
  );
});

test('only Android gets the margins as CSS', async () => {
  await devicePdfExporter.sharePdf('Konzept.pdf', HTML);

  const [options] = jest.mocked(printToFileAsync).mock.lastCall!;
  expect(options?.html?.includes('margin: 57pt')).toBe(Platform.OS === 'android');
});

test('shares the printed bytes under the given file name', async () => {
  await devicePdfExporter.sharePdf('Konzept.pdf', HTML);

  const file = new File(Paths.cache, 'pdf-export', 'Konzept.pdf');
  expect(await file.text()).toBe('%PDF-1.4');
  expect(shareAsync).toHaveBeenCalledWith(file.uri, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});

test('keeps only the latest shared file', async () => {
  await devicePdfExporter.sharePdf('first.pdf', HTML);
  await devicePdfExporter.sharePdf('second.pdf', HTML);

  const entries = new Directory(Paths.cache, 'pdf-export').list();
  expect(entries.map(({ name }) => name)).toEqual(['second.pdf']);
});

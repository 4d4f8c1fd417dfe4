import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { Printable } from './printable';

// In points. Android takes its margins from the document's @page rule, and iOS from here.
const A4 = { width: 595, height: 842 };
const MARGIN = 45;

const pdfFolder = (): Directory => new Directory(Paths.cache, 'shared-pdf');

/** The receiving app may read the file after the sheet has closed, so it stays until this. */
export async function eraseSharedPdf(): Promise<void> {
  const folder = pdfFolder();
  if (folder.exists) folder.delete();
}

/** Builds the PDF on the phone and opens the share sheet. */
export async function sharePdf({ title, html }: Printable): Promise<void> {
  const margins = { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN };
  // Expo Go on Android prints to a folder that the app may not touch, so the bytes come as text.
  const { uri, base64 = '' } = await printToFileAsync({ html, ...A4, margins, base64: true });
  const printed = new File(uri);
  if (printed.exists) printed.delete();

  await eraseSharedPdf();
  const folder = pdfFolder();
  folder.create();
  const words = title.replace(/['’]/g, '').match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  const pdf = new File(folder, `${words.join('-')}.pdf`);
  pdf.write(base64, { encoding: 'base64' });
  await shareAsync(pdf.uri, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: title,
  });
}

import { toCalendarDate } from '@dos/core/calendar';
import { addDays } from 'date-fns';
import { extractText } from 'unpdf';

export const inDays = (days) => toCalendarDate(addDays(new Date(), days));

export const entryCard = (page, title) => page.getByRole('button').filter({ hasText: title });

/** Types into the open entry form, by label, and saves. */
export async function saveEntry(page, fields) {
  for (const [label, value] of Object.entries(fields)) {
    await page.getByLabel(label, { exact: true }).fill(value);
  }
  await page.getByRole('button', { name: 'Save', exact: true }).click();
}

export async function addEntry(page, fields) {
  await page.getByRole('button', { name: 'Add entry' }).click();
  await saveEntry(page, fields);
}

/** Presses "Export PDF" and returns the document that reaches the print dialog. */
export async function exportedDocument(page) {
  await page.evaluate(() => {
    window.printed = new Promise((resolve) => {
      // Captured, so it runs before the app's own handler prints.
      const standInForDialog = ({ target: { contentWindow: frame } }) => {
        if (frame) frame.print = () => resolve(frame.frameElement.srcdoc);
      };
      document.addEventListener('load', standInForDialog, true);
    });
  });
  await page.getByRole('button', { name: 'Export PDF' }).click();
  return page.evaluate(() => window.printed);
}

/** Renders a document as the dialog's "Save as PDF" would. */
export async function renderPdf(page, html) {
  const printer = await page.context().newPage();
  await printer.setContent(html);
  return printer.pdf({ preferCSSPageSize: true }).finally(() => printer.close());
}

export async function pdfPages(pdf) {
  const { text } = await extractText(new Uint8Array(pdf));
  return text.map((pageText) => pageText.replace(/\s+/g, ' '));
}

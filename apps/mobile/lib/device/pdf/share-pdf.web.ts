import type { Printable } from './printable';

let frame: HTMLIFrameElement | undefined;

/** Not every browser waits for its print dialog, so the document stays until this. */
export async function eraseSharedPdf(): Promise<void> {
  frame?.remove();
}

/** Opens the print dialog on the document, where it can be saved as a PDF. */
export async function sharePdf({ title, html }: Printable): Promise<void> {
  await eraseSharedPdf();
  const printed = Object.assign(document.createElement('iframe'), {
    title,
    srcdoc: html,
    tabIndex: -1,
    ariaHidden: 'true',
  });
  // Firefox prints nothing from a frame that is not displayed.
  printed.style.cssText = 'position: fixed; right: 100%; width: 210mm; border: 0';
  frame = printed;
  await new Promise((resolve) => {
    printed.onload = resolve;
    document.body.append(printed);
  });
  printed.contentWindow?.print();
}

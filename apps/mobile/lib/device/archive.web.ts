/** Long enough for the browser to ask where to save it. */
const LINK_LIFETIME_MS = 60_000;

/** The browser's downloads are the user's own files. */
export function eraseArchive(): void {}

export async function deliverArchive(
  url: string,
  headers: Record<string, string>,
  fileName: string,
): Promise<void> {
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`The download answered ${response.status}.`);
  const href = URL.createObjectURL(await response.blob());
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(href), LINK_LIFETIME_MS);
}

/** Matched against a file's first bytes, read as Latin-1. */
const SIGNATURES = {
  JPEG: /^\xff\xd8\xff/,
  PNG: /^\x89PNG\r\n.\n/s,
  WebP: /^RIFF.{4}WEBP/s,
  GIF: /^GIF8[79]a/,
  TIFF: /^(II\*\0|MM\0\*)/,
  AVIF: /^.{4}ftypavi[fs]/s,
  HEIC: /^.{4}ftyp(hei[cxms]|hev[cx]|m[is]f1)/s,
  SVG: /^[^\0]*<svg/,
};
const SNIFFED_BYTES = 1024;

export type ImageFormat = keyof typeof SIGNATURES;

/** Runs no decoder. sharp would parse a whole SVG just to name it. */
export function formatOf(bytes: Buffer): ImageFormat | undefined {
  const start = bytes.toString('latin1', 0, SNIFFED_BYTES);
  return (Object.keys(SIGNATURES) as ImageFormat[]).find((name) => SIGNATURES[name].test(start));
}

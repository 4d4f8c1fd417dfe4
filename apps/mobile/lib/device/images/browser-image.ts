/** Resolves once the size is known, before the pixels are decoded; null if it is no image. */
export function loadBrowserImage(uri: string): Promise<HTMLImageElement | null> {
  return new Promise((resolve) => {
    const image = new Image();
    image.onload = () => resolve(image);
    image.onerror = () => resolve(null);
    image.src = uri;
  });
}

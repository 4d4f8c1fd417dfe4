export function onWriteFromOtherTab(listener: (key: string, json: string) => void): void {
  window.addEventListener('storage', ({ key, newValue }) => {
    if (key !== null && newValue !== null) listener(key, newValue);
  });
}

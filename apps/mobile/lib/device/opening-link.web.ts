export function openingLink(): string | null {
  return window.location.href;
}

export function forgetOpeningLink(): void {
  window.history.replaceState(null, '', '/app/');
}

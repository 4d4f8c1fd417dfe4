// A phone gets its releases from its store.

export function watchForUse(): void {}

export function followReleases(_isAtRest: () => boolean): void {}

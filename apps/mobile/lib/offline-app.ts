/** A phone build carries all its screens. */
export function keepAppOffline(): void {}

/** Browsers get no haptics. */
export function tick(): void {}

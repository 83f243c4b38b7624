const getRandomHex = (digitCount: number): string =>
  Array.from({ length: digitCount }, () => Math.floor(Math.random() * 16).toString(16)).join('');

/** Returns a version 4 UUID. Hermes has no `crypto`, and row identifiers need not be secret. */
export function createId(): string {
  return `${getRandomHex(8)}-${getRandomHex(4)}-4${getRandomHex(3)}-8${getRandomHex(3)}-${getRandomHex(12)}`;
}

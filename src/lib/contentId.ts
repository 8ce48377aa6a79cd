/** Odd 32-bit constants with well-mixed bits (xxHash's primes), one per word of the id. */
const MULTIPLIERS = [0x9e3779b1, 0x85ebca77, 0xc2b2ae3d, 0x27d4eb2f];

function hashText(text: string, multiplier: number): string {
  let hash = multiplier;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), multiplier);
    hash ^= hash >>> 15;
  }
  return (hash >>> 0).toString(16).padStart(8, '0');
}

/**
 * Returns a version 8 UUID that depends on `content` alone, so that importing a record again finds
 * its id taken. The hash is not cryptographic, and must not change: stored ids derive from it.
 */
export function createContentId(content: string): string {
  const hex = MULTIPLIERS.map((multiplier) => hashText(content, multiplier)).join('');
  return hex.replace(/(.{8})(.{4}).(.{3}).(.{3})(.{12})/, '$1-$2-8$3-8$4-$5');
}

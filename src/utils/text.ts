/** Characters that hide or reorder text, and halves of surrogate pairs. */
export const UNSAFE_CHARACTERS = /[\p{Cc}\p{Cs}\p{Zl}\p{Zp}\p{Bidi_Control}]/gu;

export function countCodePoints(text: string): number {
  const surrogatePairs = text.match(/[\ud800-\udbff][\udc00-\udfff]/g) ?? [];
  return text.length - surrogatePairs.length;
}

export function takeCodePoints(text: string, count: number): string {
  // A code point is at most two units, so the rest need not be split up.
  return Array.from(text.slice(0, count * 2))
    .slice(0, count)
    .join('');
}

export function toUtf8(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

/** Gives undefined for anything that is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

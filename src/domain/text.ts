import { memoize } from './memoize';

/** Trims and NFC-normalizes multi-line text. */
export function normalizeText(text: string): string {
  return text.normalize('NFC').trim();
}

export function normalizeOptionalText(text: string): string | null {
  return normalizeText(text) || null;
}

/** Normalizes single-line text: whitespace runs collapse and zero-width spaces are dropped. */
export function normalizeName(text: string): string {
  return normalizeText(text.replace(/\u200B/g, '')).replace(/\s+/g, ' ');
}

export function countCodePoints(text: string): number {
  return [...text].length;
}

/** Returns a key that is equal for names that differ only in case or spacing, in any script. */
export const getNameKey = memoize((name: string): string =>
  // The round trip through upper case unifies "ß" with "ss" and the two Greek sigmas.
  normalizeName(name).toLowerCase().toUpperCase().toLowerCase().normalize('NFC'),
);

export function isSameName(left: string, right: string): boolean {
  return getNameKey(left) === getNameKey(right);
}

/** Returns the preset that `text` spells, or else `text` normalized. */
export function resolveName(
  text: string,
  presets: readonly string[],
): { name: string; isPreset: boolean } {
  const preset = presets.find((candidate) => isSameName(candidate, text));
  return { name: preset ?? normalizeName(text), isPreset: preset !== undefined };
}

import { filterEntries, type EntryBucket, type EntryLog, type EntryPredicate } from './entryLog';
import { memoize } from './memoize';
import type { CompletionEntry } from './records';

/** Characters that NFKD does not decompose, and the punctuation that phone keyboards substitute. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const REPLACED_PATTERN = new RegExp(`[\u0300-\u036f${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/** Removes differences of case and accents. */
function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(REPLACED_PATTERN, (character) => REPLACEMENTS[character] ?? '');
}

const foldLabel = memoize(foldText);

/** Splits `query` into folded words. Each is matched as plain text. */
export function parseSearchWords(query: string): string[] {
  return foldText(query).split(/\s+/).filter(Boolean);
}

const getFoldedNotes = memoize(
  (bucket: EntryBucket): string[] => bucket.entries.map(({ note }) => (note ? foldText(note) : '')),
  new WeakMap(),
);

/** Returns the entries that satisfy `predicate` and contain all `words`, newest first. */
export function searchEntries(
  log: EntryLog,
  predicate: EntryPredicate,
  words: readonly string[],
): CompletionEntry[] {
  if (words.length === 0) return filterEntries(log, predicate);
  return log.flatMap((bucket) => {
    const notes = getFoldedNotes(bucket);
    return bucket.entries.filter(
      (entry, index) =>
        predicate(entry) &&
        words.every(
          (word) =>
            notes[index]?.includes(word) ||
            foldLabel(entry.actionSnapshot).includes(word) ||
            foldLabel(entry.areaNameSnapshot).includes(word) ||
            foldLabel(entry.tankNameSnapshot).includes(word),
        ),
    );
  });
}

interface NoteExcerpt {
  before: string;
  match: string;
  after: string;
}

const EXCERPT_CONTEXT_LENGTH = 16;

/** Splits `note`, on one line, around its first match. Without a match it is all in `after`. */
export function extractExcerpt(note: string, words: readonly string[]): NoteExcerpt {
  const line = note.replace(/\s+/g, ' ');
  const noMatch = { before: '', match: '', after: line };
  if (words.length === 0) return noMatch;

  // Folding changes lengths, so each folded code unit records the character that it came from.
  const characters = [...line];
  const foldedCharacters = characters.map(foldLabel);
  const sourceIndexes = foldedCharacters.flatMap((folded, index) =>
    Array<number>(folded.length).fill(index),
  );
  const foldedLine = foldedCharacters.join('');
  const [first] = words
    .map((word) => ({ offset: foldedLine.indexOf(word), length: word.length }))
    .filter(({ offset }) => offset >= 0)
    .sort((left, right) => left.offset - right.offset);
  if (!first) return noMatch;

  const start = sourceIndexes[first.offset] ?? 0;
  const end = (sourceIndexes[first.offset + first.length - 1] ?? start) + 1;
  const context = characters.slice(Math.max(0, start - EXCERPT_CONTEXT_LENGTH), start).join('');
  return {
    before: start > EXCERPT_CONTEXT_LENGTH ? `…${context.replace(/^\S* /, '')}` : context,
    match: characters.slice(start, end).join(''),
    after: characters.slice(end).join(''),
  };
}

import { STATES } from "../states";

/** Accents, Arabic vowel marks, and every kind of apostrophe. */
const MARKS = /[\u0300-\u036f\u064b-\u065f\u02b9-\u02bf'’‘`]/g;
/** All but digits and the letters of any script. */
const GAPS = /[^a-z\d\u0370-\u1fff\u3040-\ud7ff]+/;
const SPELLINGS = new Map([
  ["mt", "mount"],
  ["saint", "st"],
  ["center", "centre"],
]);
const STATE_CODES = new Set(STATES.map((state) => state.toLowerCase()));

function plainWords(text: string): string[] {
  return text.normalize("NFD").replace(MARKS, "").toLowerCase().split(GAPS).filter(Boolean);
}

/** Compares in alphabetical order, word by word, with numbers by their size. */
export function sortKey(text: string): string {
  return plainWords(text)
    .join(" ")
    .replace(/\d+/g, (digits) => digits.padStart(8, "0"));
}

function wordsOf(text: string): string[] {
  return plainWords(text).map((word) => SPELLINGS.get(word) ?? word);
}

/** Doubled letters count once, since they are the commonest slip in place names and transliterations alike. */
function joined(words: string[]): string {
  return words.join("").replace(/([a-z])\1+/g, "$1");
}

/** What is left of a name when case, accents, punctuation and spaces are ignored. */
export function searchKey(text: string): string {
  return joined(wordsOf(text));
}

export interface Search {
  /** The whole text, as a key. */
  whole: string;
  /** A key for each word that is not a tag. */
  words: string[];
  /** State codes and postcodes, in lower case. */
  tags: string[];
}

export function readSearch(text: string): Search {
  const words = wordsOf(text);
  const isTag = (word: string): boolean => STATE_CODES.has(word) || /^\d{4}$/.test(word);
  return {
    whole: joined(words),
    words: words.filter((word) => !isTag(word)).map((word) => joined([word])),
    tags: words.filter(isTag),
  };
}

/** The source of a pattern for a key with one slip in it. A short key would match anything, and gets less room. */
export function withOneSlip(key: string): string {
  if (key.length < 4 || /\d/.test(key)) return key;
  const forms = [...key].flatMap((letter, index) => {
    const [before, after] = [key.slice(0, index), key.slice(index + 1)];
    const swapped = before + after.slice(0, 1) + letter + after.slice(1);
    const leftOut = `${before}.${letter}${after}`;
    const wrongOrExtra = `${before}.?${after}`;
    return key.length > 4 ? [swapped, leftOut, wrongOrExtra] : [swapped, leftOut];
  });
  return `(?:${forms.join("|")})`;
}

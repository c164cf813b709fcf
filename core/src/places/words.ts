/** Each word that has two forms, with both of them, the short one first. */
const SPELLINGS = new Map(
  [
    ['st', 'street'],
    ['st', 'saint'],
    ['mt', 'mount'],
    ['rd', 'road'],
  ].flatMap((forms) => forms.map((form) => [form, forms] as const)),
);

/** A name's words, without the letter case, accents and punctuation that people type differently. */
export function wordsOf(name: string): string[] {
  const plain = name.normalize('NFD').replace(/[\u0300-\u036f'‘’`´]/g, '');
  return plain.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Whether something was typed, and each word of it begins a word of the name. */
export function hasWordsOf(name: string, typed: string): boolean {
  const [words, starts] = [wordsOf(name), wordsOf(typed)];
  return starts.length > 0 && starts.every((start) => words.some((word) => word.startsWith(start)));
}

/** The same for every ordinary spelling of a name. */
export function keyOf(name: string): string {
  return wordsOf(name)
    .map((word) => spellingsOf(word)[0])
    .join('-');
}

/** A word with its short or long forms: "st" is also "saint". */
export function spellingsOf(word: string): string[] {
  return SPELLINGS.get(word) ?? [word];
}

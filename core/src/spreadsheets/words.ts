/** Text on one line, without the invisible characters that copying brings along. */
export function oneLine(text: string): string {
  return text
    .replace(/[\u00ad\u200b\u200e\u200f\ufeff]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .normalize('NFC')
    .trim();
}

/** The same for two spellings that differ only in case, accents, spacing, apostrophes or stops. */
export function spellingKey(text: string): string {
  return oneLine(
    text
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[\u0300-\u036f'’]/g, '')
      .replace(/[.:](?!\d)|_/g, ' '),
  );
}

const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6}';

/** Text that a spreadsheet would run as a formula, or turn into a number, a date or a truth value. */
const MISTAKABLE = new RegExp(
  `^'*(?:${[
    String.raw`[\s=+\-@＝＋－＠]`,
    String.raw`[\d .,:/%$()-]+(?:e[+-]?\d+|[ap]m)?$`,
    String.raw`(?:\d+[ -]${MONTH}|${MONTH}[ -]\d)[\d ,-]*$`,
    '(?:true|false)$',
  ].join('|')})`,
  'i',
);

/** A leading apostrophe makes a spreadsheet leave the cell as it is. */
export function guardText(text: string): string {
  return MISTAKABLE.test(text) ? `'${text}` : text;
}

export function unguardText(cell: string): string {
  return cell.startsWith("'") && MISTAKABLE.test(cell) ? cell.slice(1) : cell;
}

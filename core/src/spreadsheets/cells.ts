import { type CellReader, Unreadable } from './problems';
import { oneLine, spellingKey } from './words';

function within(maxCharacters: number, text: string): string | Unreadable {
  const isTooLong = text.length > 2 * maxCharacters || Array.from(text).length > maxCharacters;
  return isTooLong ? new Unreadable('TOO_LONG', maxCharacters) : text;
}

export function textCell(maxCharacters: number): CellReader<string> {
  return (cell) => within(maxCharacters, oneLine(cell));
}

/** Keeps line breaks. */
export function paragraphCell(maxCharacters: number): CellReader<string> {
  return (cell) => within(maxCharacters, cell.normalize('NFC'));
}

const YES = new Set(['yes', 'y', 'true', '1', 'on', 'active', 'si', 's', 'verdadero', 'activo']);
const NO = new Set(['no', 'n', 'false', '0', 'off', 'inactive', 'falso', 'inactivo']);

export function yesNoCell(cell: string): boolean | Unreadable {
  const answer = spellingKey(cell);
  return YES.has(answer) || (NO.has(answer) ? false : new Unreadable('NOT_YES_OR_NO'));
}

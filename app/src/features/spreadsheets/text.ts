import { translated } from '@island-ride/core/language';
import type { SheetProblemCode } from '@island-ride/core/spreadsheets';

export const spreadsheetsText = translated({
  en: {
    export: 'Export CSV',
    choose: 'Choose a CSV file',
    notImported: 'Nothing was imported\nCorrect the file, save it and choose it again.',
    wholeFile: 'The whole file',
    place: (row: number, column?: string): string =>
      column ? `Row ${row}, column “${column}”` : `Row ${row}`,
    unreadable: 'This could not be read.',
    problems: {
      NOT_CSV: 'This is not a CSV file in UTF-8. In Excel, use Save As and choose “CSV UTF-8”.',
      NO_ROWS: 'There are no rows to import.',
      TOO_MANY_ROWS: 'There are more than {detail} rows. Split them into smaller files.',
      TOO_MANY_COLUMNS: 'There are more than {detail} columns. Remove those that are not needed.',
      BROKEN_QUOTES: 'A cell starts with a quotation mark and does not end with one.',
      MISSING_COLUMN: 'No column has the heading “{detail}”.',
      REPEATED_COLUMN: 'This means the same as the column “{detail}”. Rename or remove one.',
      TOO_MANY_CELLS:
        'The row goes on past this last column. Put quotation marks round any cell with a comma in it.',
      REPEATED_ROW: '“{value}” is already in row {detail}.',
      EMPTY: 'This cell must be filled in.',
      TOO_LONG: 'Use at most {detail} characters.',
      NOT_AN_AMOUNT: '“{value}” is not an amount. Write it like 12.50.',
      NOT_A_COUNT: '“{value}” is not a whole number of 0 or more.',
      NOT_YES_OR_NO: 'Write yes or no in place of “{value}”.',
      AMBIGUOUS_NUMBER:
        '“{value}” could have thousands or decimals. Write it like 1250 or like 1.25.',
      FRACTION_OF_A_CENT: '“{value}” has a fraction of a cent. Round it to two decimals.',
      NUMBER_TOO_LARGE: '“{value}” is more than {detail}.',
      NOT_IN_XCD: '“{value}” is in US$. Give the amounts in EC$.',
    } satisfies Record<SheetProblemCode, string>,
  },
  es: {
    export: 'Exportar CSV',
    choose: 'Elegir un archivo CSV',
    notImported: 'No se importó nada\nCorrige el archivo, guárdalo y vuelve a elegirlo.',
    wholeFile: 'Todo el archivo',
    place: (row, column) => (column ? `Fila ${row}, columna «${column}»` : `Fila ${row}`),
    unreadable: 'No se pudo leer.',
    problems: {
      NOT_CSV: 'No es un archivo CSV en UTF-8. En Excel, usa Guardar como y elige «CSV UTF-8».',
      NO_ROWS: 'No hay filas que importar.',
      TOO_MANY_ROWS: 'Hay más de {detail} filas. Repártelas en archivos más pequeños.',
      TOO_MANY_COLUMNS: 'Hay más de {detail} columnas. Quita las que no hagan falta.',
      BROKEN_QUOTES: 'Una celda empieza con comillas y no termina con ellas.',
      MISSING_COLUMN: 'Ninguna columna tiene el encabezado «{detail}».',
      REPEATED_COLUMN: 'Significa lo mismo que la columna «{detail}». Renombra o quita una.',
      TOO_MANY_CELLS:
        'La fila sigue después de esta última columna. Pon entre comillas las celdas que lleven coma.',
      REPEATED_ROW: '«{value}» ya está en la fila {detail}.',
      EMPTY: 'Hay que rellenar esta celda.',
      TOO_LONG: 'Usa como máximo {detail} caracteres.',
      NOT_AN_AMOUNT: '«{value}» no es un importe. Escríbelo como 12.50.',
      NOT_A_COUNT: '«{value}» no es un número entero de 0 o más.',
      NOT_YES_OR_NO: 'Escribe sí o no en lugar de «{value}».',
      AMBIGUOUS_NUMBER:
        '«{value}» puede llevar miles o decimales. Escríbelo como 1250 o como 1.25.',
      FRACTION_OF_A_CENT: '«{value}» tiene una fracción de centavo. Redondéalo a dos decimales.',
      NUMBER_TOO_LARGE: '«{value}» es más de {detail}.',
      NOT_IN_XCD: '«{value}» está en US$. Indica los importes en EC$.',
    },
  },
});

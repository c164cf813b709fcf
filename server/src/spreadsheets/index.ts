export { readCell, readSheet, report, type Sheet } from './sheet';
export { type Columns, hasColumns, readTable, type SheetRecord, type SheetTable } from './table';
export { column, type ExportColumn, writeSheet } from './writing';

export { ExportButton } from './ExportButton';
export { PickSheetButton } from './PickSheetButton';
export { SheetProblems } from './SheetProblems';

import type { FieldProps } from './Field';

/**
 * Picks a day (`2027-01-08`) or a time of day (`09:00`). Neither has a zone, so the phone's own
 * cannot shift it; `atIslandTime` joins the two.
 */
export interface WhenPickerProps extends FieldProps {
  mode: 'date' | 'time';
  value: string;
  onChange: (value: string) => void;
  /** The first and last day on offer. */
  min?: string;
  max?: string;
}

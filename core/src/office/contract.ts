import { type } from 'arktype';
import { Phone } from '../accounts';
import { route, text } from '../protocol';

/** Each field is empty until the operator fills it in. */
export const Office = type({ phone: 'string', address: 'string', hours: 'string' });
export type Office = typeof Office.infer;

export const OfficeDetails = type({ phone: Phone, address: text(200), hours: text(200) });

export const officeContract = {
  get: route('anyone', 'GET /office', { summary: "The office's details", output: Office }),
  edit: route('operator', 'PATCH /operator/office', {
    summary: "Edit the office's details",
    input: OfficeDetails.partial(),
    output: Office,
  }),
};

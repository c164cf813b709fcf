import { type } from 'arktype';
import { Currency } from '../money';
import { route } from '../protocol';
import { MAX_SHEET_BYTES, SheetProblem } from '../spreadsheets';
import { FareConfig, GivenFareConfig, Quote, QuoteRequest } from './schemas';
import { GivenTariff, MAX_TARIFF_BYTES, Tariffs, TariffVersion } from './tariff';

export const faresContract = {
  config: route('anyone', 'GET /fares', { summary: "Today's rates", output: FareConfig }),
  quote: route('anyone', 'POST /quotes', {
    summary: 'Price a trip',
    input: QuoteRequest,
    output: Quote,
  }),
  rates: {
    get: route('operator', 'GET /operator/fares', {
      summary: 'The rates of the fare formula, and the delivery fee',
      output: FareConfig,
    }),
    edit: route('operator', 'PATCH /operator/fares', {
      summary: 'Change rates. Booked rides keep theirs',
      input: GivenFareConfig.partial(),
      output: FareConfig,
    }),
  },
  tariff: {
    get: route('operator', 'GET /operator/tariff', {
      summary: 'The live tariff and its draft',
      output: Tariffs,
    }),
    saveDraft: route('operator', 'PUT /operator/tariff/draft', {
      summary: 'Replace the draft, if it is still at this version',
      input: type({ version: TariffVersion, draft: GivenTariff }),
      output: Tariffs,
      maxBytes: MAX_TARIFF_BYTES,
    }),
    importFares: route('operator', 'POST /operator/tariff/draft/fares', {
      summary: 'Add a CSV list or grid of fares to the draft: all of them, or none',
      input: type({ file: 'File', 'currency?': Currency }),
      output: type({ imported: 'number', problems: SheetProblem.array() }),
      maxBytes: MAX_SHEET_BYTES,
    }),
    publish: route('operator', 'POST /operator/tariff/publish', {
      summary: 'Make the draft live, if it is still at this version',
      input: type({ version: TariffVersion }),
      output: Tariffs,
    }),
  },
};

import { route } from '../protocol';
import { FareConfig, Quote, QuoteRequest } from './schemas';

export const faresContract = {
  config: route('anyone', 'GET /fares', { summary: "Today's rates", output: FareConfig }),
  quote: route('anyone', 'POST /quotes', {
    summary: 'Price a trip',
    input: QuoteRequest,
    output: Quote,
  }),
};

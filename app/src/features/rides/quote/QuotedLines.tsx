import type { Quote } from '@island-ride/core/fares';
import { memo, type ReactNode } from 'react';
import { useText } from '../../../i18n';
import { Section } from '../../../ui';
import { FareBreakdown } from '../../fares';
import { quoteText } from './text';

interface Props {
  quote: Pick<Quote, 'fareLines'> | null | undefined;
  title?: string;
}

/** How a quoted fare adds up, once there is one. */
export const QuotedLines = memo(function QuotedLines({ quote, title }: Props): ReactNode {
  const { breakdown } = useText(quoteText);
  if (!quote) return null;
  return (
    <Section title={title ?? breakdown}>
      <FareBreakdown lines={quote.fareLines} />
    </Section>
  );
});

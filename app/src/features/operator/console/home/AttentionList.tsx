import CircleCheck from 'lucide-react-native/icons/circle-check';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';
import { useText } from '../../../../i18n';
import { Button, Card, Loaded, Row, Section, type Tone, useIsWide } from '../../../../ui';
import { type AttentionItem, useAttentionStore } from '../../attention';
import { homeText } from './text';

/** More would push the menu out of a thumb's reach. */
const ROWS_ON_A_PHONE = 6;

const TONES: Record<AttentionItem['urgency'], Tone> = {
  emergency: 'danger',
  now: 'warning',
  soon: 'primary',
};

export const AttentionList = observer(function AttentionList(): ReactNode {
  const { items, unanswered, isAllClear } = useAttentionStore();
  const text = useText(homeText);
  const [isUnfolded, setUnfolded] = useState(false);
  const shown = useIsWide() || isUnfolded ? items : items.slice(0, ROWS_ON_A_PHONE);
  return (
    <Section title={text.needsAttention}>
      {isAllClear && (
        <Card padding="rows">
          <Row icon={CircleCheck} {...text.allClear} />
        </Card>
      )}
      {shown.length > 0 && (
        <Card padding="rows">
          {shown.map(({ key, urgency, icon, title, detail, onPress }) => (
            <Row key={key} tone={TONES[urgency]} {...{ icon, title, detail, onPress }} />
          ))}
          {shown.length < items.length && (
            <Button
              kind="plain"
              label={text.showMore(items.length - shown.length)}
              onPress={() => setUnfolded(true)}
            />
          )}
        </Card>
      )}
      {unanswered && <Loaded read={unanswered} />}
    </Section>
  );
});

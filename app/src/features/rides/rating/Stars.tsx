import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { commonText, useText } from '../../../i18n';
import { Icon, Inline, Stack, Text, Touchable } from '../../../ui';
import { ratingText } from './text';

const COUNTS = [1, 2, 3, 4, 5];

function OneStar({ isLit, size }: { isLit: boolean; size: number }): ReactNode {
  return <Icon glyph={Star} size={size} filled={isLit} tone={isLit ? 'primary' : 'muted'} />;
}

/** A rating that was given. */
export function Stars({ count }: { count: number }): ReactNode {
  return (
    <Inline gap="xs" accessible role="img" aria-label={useText(commonText).stars(count)}>
      {COUNTS.map((each) => (
        <OneStar key={each} isLit={each <= count} size={20} />
      ))}
    </Inline>
  );
}

/** `value` is 0 until a star is chosen. */
export function StarInput({
  value,
  onChange,
}: {
  value: number;
  onChange: (stars: number) => void;
}): ReactNode {
  const text = useText(ratingText);
  const common = useText(commonText);
  return (
    <Stack gap="xs" align="center">
      <Inline gap="xs" role="radiogroup" aria-label={text.yourRating}>
        {COUNTS.map((count) => (
          <Touchable
            key={count}
            role="radio"
            label={common.stars(count)}
            aria-checked={count === value}
            onPress={() => onChange(count)}
            style={{ alignItems: 'center', justifyContent: 'center' }}
          >
            <OneStar isLit={count <= value} size={40} />
          </Touchable>
        ))}
      </Inline>
      <Text size="small" tone="muted">
        {text.verdicts[value]}
      </Text>
    </Stack>
  );
}

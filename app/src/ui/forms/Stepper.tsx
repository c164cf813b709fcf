import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { commonText, useText } from '../../i18n';
import { IconButton } from '../actions/IconButton';
import { Text } from '../content/Text';
import { Inline } from '../layout/Stack';
import { space } from '../theme';

interface Props {
  label: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max: number;
  hideLabel?: boolean;
}

export function Stepper({ label, value, onChange, min = 1, max, hideLabel }: Props): ReactNode {
  const text = useText(commonText);
  return (
    <Inline spread wrap role="group" aria-label={label}>
      {!hideLabel && <Text bold>{label}</Text>}
      <Inline>
        <IconButton
          icon={Minus}
          label={text.fewer(label)}
          disabled={value <= min}
          onPress={() => onChange(value - 1)}
        />
        <Text size="title" center aria-live="polite" style={{ minWidth: space.xxl }}>
          {value}
        </Text>
        <IconButton
          icon={Plus}
          label={text.more(label)}
          disabled={value >= max}
          onPress={() => onChange(value + 1)}
        />
      </Inline>
    </Inline>
  );
}

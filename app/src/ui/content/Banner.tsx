import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFontScale } from '../display';
import { Inline, Stack } from '../layout/Stack';
import { useAnnouncement } from '../states/useAnnouncement';
import { radius, space, type Tone, useColors } from '../theme';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';

interface Props {
  /** Lines after the first explain it. */
  message: string;
  tone?: Tone;
  icon?: Glyph;
  /** What can be done about it. */
  children?: ReactNode;
  /** A small button that shares the message's line where there is room. */
  aside?: ReactNode;
}

export function Banner({ message, tone = 'primary', icon, aside, children }: Props): ReactNode {
  const backgroundColor = useColors()[`${tone}Soft`];
  const isProblem = tone === 'danger' || tone === 'warning';
  const [first, ...explanation] = message.split('\n');
  const flexBasis = 180 * useFontScale();
  useAnnouncement(isProblem ? message : undefined);
  return (
    <View style={{ backgroundColor, borderRadius: radius.sm, padding: space.md, gap: space.sm }}>
      <Inline wrap>
        <Inline
          gap="md"
          align={aside ? 'center' : 'flex-start'}
          role={isProblem ? 'alert' : 'status'}
          style={{ flexGrow: 1, flexShrink: 1, flexBasis }}
        >
          <Icon glyph={icon ?? (isProblem ? CircleAlert : Info)} tone={tone} size={22} />
          <Stack gap="xs" grow>
            <Text size="small" bold={explanation.length > 0}>
              {first}
            </Text>
            {explanation.length > 0 && <Text size="small">{explanation.join('\n')}</Text>}
          </Stack>
        </Inline>
        {aside && <View style={{ margin: -space.sm, marginLeft: 'auto' }}>{aside}</View>}
      </Inline>
      {children}
    </View>
  );
}

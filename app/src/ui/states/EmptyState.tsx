import type { ReactNode } from 'react';
import { type Glyph, IconDisc } from '../content/Icon';
import { Text } from '../content/Text';
import { useIsLargeText } from '../content/useIsLargeText';
import { useFontScale } from '../display';
import { Stack } from '../layout/Stack';
import { space, type Tone } from '../theme';
import { useAnnouncement } from './useAnnouncement';

const LINE_LENGTH = 296;

interface Props {
  icon: Glyph;
  title: string;
  hint?: string;
  tone?: Tone;
  /** For a failure, which screen readers say at once. */
  isAlert?: boolean;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, tone, isAlert, children }: Props): ReactNode {
  const maxWidth = LINE_LENGTH * useFontScale();
  const paddingVertical = useIsLargeText() ? space.sm : space.xxl;
  useAnnouncement(isAlert ? title : undefined);
  return (
    <Stack align="center" style={{ paddingVertical, paddingHorizontal: space.lg }}>
      <IconDisc glyph={icon} tone={tone} size={80} />
      <Stack gap="xs" role={isAlert ? 'alert' : undefined} style={{ width: '100%', maxWidth }}>
        <Text bold center>
          {title}
        </Text>
        {hint !== undefined && (
          <Text size="small" tone="muted" center>
            {hint}
          </Text>
        )}
      </Stack>
      {children}
    </Stack>
  );
}

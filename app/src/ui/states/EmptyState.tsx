import type { ReactNode } from 'react';
import { type Glyph, IconDisc } from '../content/Icon';
import { Text } from '../content/Text';
import { Stack } from '../layout/Stack';
import { space, type Tone } from '../theme';

interface Props {
  icon: Glyph;
  title: string;
  hint?: string;
  tone?: Tone;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, tone, children }: Props): ReactNode {
  return (
    <Stack align="center" style={{ paddingVertical: space.huge, paddingHorizontal: space.lg }}>
      <IconDisc glyph={icon} tone={tone} size={80} />
      <Stack gap="xs" style={{ maxWidth: '100%' }}>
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

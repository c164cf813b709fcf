import type { ReactNode } from 'react';
import { Card, Section, Stack, Text } from '../../../ui';

/** `points` holds each point's words under its heading. */
export function Points({ title, points }: { title: string; points: string[][] }): ReactNode {
  return (
    <Section title={title}>
      <Card>
        {points.map(([heading, words]) => (
          <Stack key={heading} gap="none">
            <Text size="small" bold>
              {heading}
            </Text>
            <Text size="small" tone="muted">
              {words}
            </Text>
          </Stack>
        ))}
      </Card>
    </Section>
  );
}

import type { ReactNode } from 'react';
import { Text } from '../content/Text';
import { Stack } from '../layout/Stack';
import { useAnnouncement } from '../states/useAnnouncement';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A control with its label above it, and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  useAnnouncement(error);
  return (
    <Stack gap="xs">
      <Text size="small" bold>
        {label}
      </Text>
      {children}
      {(error ?? hint) !== undefined && (
        <Text size="small" tone={error ? 'danger' : 'muted'} role={error ? 'alert' : undefined}>
          {error ?? hint}
        </Text>
      )}
    </Stack>
  );
}

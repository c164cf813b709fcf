import { type ReactNode, useState } from 'react';
import { useEnlargement, useIsDark } from '../display';
import { height, radius, space, typeScale, useColors, WEB_FONT } from '../theme';
import { Field } from './Field';
import type { WhenPickerProps } from './when';

export function WhenPicker({
  mode,
  value,
  onChange,
  min,
  max,
  ...field
}: WhenPickerProps): ReactNode {
  const colors = useColors();
  const fontSize = typeScale.body.fontSize * useEnlargement();
  const colorScheme = useIsDark() ? 'dark' : 'light';
  // While someone types, the browser reports an empty value or a year such as 0002.
  const [unfinished, setUnfinished] = useState<string | null>(null);

  function type(typed: string): void {
    const isWhole = /^(2\d{3}-|\d\d:)/.test(typed);
    setUnfinished(isWhole ? null : typed);
    if (isWhole) onChange(typed);
  }

  return (
    <Field {...field}>
      <input
        type={mode}
        aria-label={field.label}
        value={unfinished ?? value}
        min={min}
        max={max}
        onChange={({ target }) => type(target.value)}
        onBlur={() => setUnfinished(null)}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        style={{
          boxSizing: 'border-box',
          width: '100%',
          minHeight: height.button,
          padding: `0 ${space.md}px`,
          border: `1px solid ${field.error ? colors.danger : colors.inputBorder}`,
          borderRadius: radius.sm,
          background: colors.surface,
          color: colors.text,
          colorScheme,
          fontFamily: WEB_FONT,
          fontSize,
        }}
      />
    </Field>
  );
}

import { atIslandTime, islandDay, islandTime } from '@island-ride/core/time';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useDates, useLanguage } from '../../i18n';
import { Button } from '../actions/Button';
import { height } from '../theme';
import { Field } from './Field';
import type { WhenPickerProps } from './when';

/** A time of day needs some day to stand on. The islands' offset is the same on all of them. */
const ANY_DAY = '2027-01-01';

export function WhenPicker({
  mode,
  value,
  onChange,
  min,
  max,
  ...field
}: WhenPickerProps): ReactNode {
  const dates = useDates();
  const language = useLanguage();
  const picker = {
    mode,
    value: mode === 'date' ? atIslandTime(value) : atIslandTime(ANY_DAY, value),
    timeZoneName: 'America/St_Kitts',
    minimumDate: min ? atIslandTime(min) : undefined,
    maximumDate: max ? atIslandTime(max, '23:59') : undefined,
    onValueChange: (_: unknown, picked: Date) =>
      onChange(mode === 'date' ? islandDay(picked) : islandTime(picked)),
  };
  return (
    <Field {...field}>
      {Platform.OS === 'android' ? (
        <Button
          kind="secondary"
          label={mode === 'date' ? dates.date(picker.value) : value}
          onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: true })}
        />
      ) : (
        <DateTimePicker
          {...picker}
          locale={language}
          accessibilityLabel={field.label}
          style={{ alignSelf: 'flex-start', minHeight: height.touch }}
        />
      )}
    </Field>
  );
}

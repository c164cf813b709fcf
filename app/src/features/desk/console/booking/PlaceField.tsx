import { type KnownPlace, type Point, whereabouts } from '@island-ride/core/places';
import MapPin from 'lucide-react-native/icons/map-pin';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useText } from '../../../../i18n';
import {
  Field,
  IconButton,
  Inline,
  Input,
  makeStyles,
  radius,
  space,
  Stack,
  Text,
  Touchable,
  useAnnouncement,
} from '../../../../ui';
import { type PickedPlace, useGeocoder, usePickPlace } from '../../../places';
import { rideText } from '../../../rides';
import { bookingText } from './text';
import type { CallForm } from './useCallForm';

const MAX_MATCHES = 4;
const ARROWS: Partial<Record<string, number>> = { ArrowDown: 1, ArrowUp: -1 };

interface Props {
  form: CallForm;
  end: 'pickup' | 'dropoff';
  near?: Point;
  /** Moves the cursor on. */
  onDone: () => void;
}

/** A type-ahead that needs no mouse: the arrow keys move through its matches, and Enter takes one. */
export const PlaceField = observer(function PlaceField({
  form,
  end,
  near,
  onDone,
}: Props): ReactNode {
  const styles = useStyles();
  const text = useText(bookingText);
  const label = useText(rideText)[end];
  const geocoder = useGeocoder();
  const pickPlace = usePickPlace();
  const {
    field: { ref, value, onChange },
    fieldState: { invalid },
  } = useController({ control: form.control, name: end });
  const [typed, setTyped] = useState('');
  const [position, setPosition] = useState(0);

  const place = (value as PickedPlace | '') || undefined;
  const matches = place ? [] : geocoder.search(typed.trim(), near ?? null, MAX_MATCHES);
  const marked = matches.at(position % matches.length);
  useAnnouncement(marked?.name);

  function search(words: string): void {
    setTyped(words);
    setPosition(0);
    onChange('');
  }

  function choose(chosen: PickedPlace): void {
    setTyped('');
    onChange(chosen);
  }

  function take({ name, lat, lon, approximate }: KnownPlace): void {
    choose({ address: name, lat, lon, approximate });
    onDone();
  }

  function enter(): void {
    if (marked) take(marked);
    else if (place) onDone();
    else void form.trigger(end).then(() => form.setFocus(end));
  }

  return (
    <Field
      label={label}
      hint={place?.approximate ? text.approximate : undefined}
      error={invalid ? text.choosePlace : undefined}
    >
      <Inline>
        <Stack grow>
          <Input
            ref={ref}
            label={label}
            placeholder={text.placeHint}
            invalid={invalid}
            autoComplete="off"
            autoCorrect={false}
            selectTextOnFocus={place !== undefined}
            enterKeyHint="next"
            maxLength={200}
            value={place?.address ?? typed}
            onChangeText={search}
            onKeyPress={({ nativeEvent }) => setPosition(position + (ARROWS[nativeEvent.key] ?? 0))}
            onSubmitEditing={enter}
          />
        </Stack>
        <IconButton
          icon={MapPin}
          label={text.onMap(label)}
          onPress={() => pickPlace({ purpose: end, near, pin: place, onPicked: choose })}
        />
      </Inline>
      {matches.map((match) => (
        <Touchable
          key={match.id}
          label={`${match.name}, ${whereabouts(match)}`}
          onPress={() => take(match)}
          style={[styles.match, match === marked && styles.marked]}
        >
          <Text size="small" bold>
            {match.name}
          </Text>
          <Text size="caption" tone="muted">
            {whereabouts(match)}
          </Text>
        </Touchable>
      ))}
    </Field>
  );
});

const useStyles = makeStyles((colors) => ({
  match: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  marked: { backgroundColor: colors.primarySoft, borderColor: colors.primary },
}));

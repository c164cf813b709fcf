import { islandDay, MINUTE } from '@island-ride/core/time';
import type { TourSlot, TourWithSlots } from '@island-ride/core/tours';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import { type ReactNode, type Ref, useState } from 'react';
import { View } from 'react-native';
import { useNow } from '../../../api';
import { useDates, useText } from '../../../i18n';
import { Slot } from '../../../navigation';
import {
  Banner,
  Button,
  Icon,
  Inline,
  makeStyles,
  radius,
  Section,
  space,
  Text,
  Touchable,
  WhenPicker,
} from '../../../ui';
import { toursText } from '../text';

const SHOWN_AT_FIRST = 4;
const SHOWN_MORE = 10;
const FEW_SEATS = 4;

/** The day from which slots are listed. Undefined is now. */
export interface FirstDay {
  value: string | undefined;
  onChange: (day: string) => void;
}

interface Props {
  tour: TourWithSlots;
  firstDay: FirstDay;
  value: TourSlot | undefined;
  onChange: (slot: TourSlot) => void;
  chosenRef: Ref<View>;
  /** Opens under the chosen slot. */
  children: ReactNode;
}

function SlotOption({
  slot,
  value,
  onChange,
}: { slot: TourSlot } & Pick<Props, 'value' | 'onChange'>): ReactNode {
  const styles = useStyles();
  const text = useText(toursText);
  const when = useDates().dayAndTime(slot.startsAt);
  const isChosen = slot === value;
  const isFull = slot.seatsLeft === 0;
  const seats = isFull ? text.full : text.seatsLeft(slot.seatsLeft);
  const unchosen = isFull ? CircleSlash : Circle;
  return (
    <Touchable
      role="radio"
      label={`${when}, ${seats}`}
      aria-checked={isChosen}
      disabled={isFull}
      onPress={() => onChange(slot)}
      style={styles.option}
    >
      <Icon glyph={isChosen ? CircleCheck : unchosen} tone={isChosen ? 'primary' : 'muted'} />
      <Inline grow wrap spread style={{ rowGap: 0 }}>
        <Text bold tone={isFull ? 'muted' : 'text'}>
          {when}
        </Text>
        <Text size="caption" tone={!isFull && slot.seatsLeft <= FEW_SEATS ? 'warning' : 'muted'}>
          {seats}
        </Text>
      </Inline>
    </Touchable>
  );
}

export function SlotChoice({ tour, firstDay, chosenRef, children, ...choice }: Props): ReactNode {
  const styles = useStyles();
  const text = useText(toursText);
  const today = islandDay(useNow(MINUTE));
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const isAllShown = shown >= tour.slots.length;

  function showMore(): void {
    const last = tour.slots.at(-1);
    if (isAllShown && last) firstDay.onChange(islandDay(last.startsAt));
    setShown(isAllShown ? SHOWN_MORE : shown + SHOWN_MORE);
  }

  return (
    <Section title={text.dates}>
      {shown > SHOWN_AT_FIRST && (
        <WhenPicker
          mode="date"
          label={text.fromDay}
          min={today}
          value={firstDay.value ?? today}
          onChange={firstDay.onChange}
        />
      )}
      {tour.slots.length === 0 && <Banner tone="muted" message={text.noDates} />}
      {tour.slots.slice(0, shown).map((slot) => (
        <View
          key={slot.id}
          ref={slot === choice.value ? chosenRef : null}
          style={[styles.slot, slot === choice.value && styles.chosen]}
        >
          <SlotOption slot={slot} {...choice} />
          <Slot name="tourSlot" with={{ tour, slot }} />
          {slot === choice.value && children}
        </View>
      ))}
      {(!isAllShown || tour.hasLaterSlots) && (
        <Button kind="secondary" size="compact" label={text.moreDates} onPress={showMore} />
      )}
    </Section>
  );
}

const useStyles = makeStyles((colors) => ({
  slot: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  chosen: { borderColor: colors.primary },
  option: { flexDirection: 'row', alignItems: 'center', gap: space.md },
}));

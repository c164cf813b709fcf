import { MAX_PASSENGERS } from '@island-ride/core/fares';
import { CRUISE_PORTS } from '@island-ride/core/journeys';
import { atIslandTime, islandDay, islandTime, iso, millis, MINUTE } from '@island-ride/core/time';
import { type ReactNode, useState } from 'react';
import { useNow } from '../../../api';
import { commonText, useText } from '../../../i18n';
import { Button, Choice, Dialog, Stepper, Text, WhenPicker } from '../../../ui';
import { rideText, useUsualChoices } from '../../rides';
import { type ShoreDay, useShip } from './shoreDay';
import { shipText } from './text';

const USUAL_ALL_ABOARD = '16:30';

export function ShipDialog({ day, onClose }: { day?: ShoreDay; onClose: () => void }): ReactNode {
  const ship = useShip();
  const text = useText(shipText);
  const now = useNow(MINUTE);
  const usual = useUsualChoices();
  const [port, setPort] = useState(
    CRUISE_PORTS.find(({ address }) => address === day?.port.address) ?? CRUISE_PORTS[0],
  );
  const [time, setTime] = useState(day ? islandTime(day.allAboardAt) : USUAL_ALL_ABOARD);
  const [passengers, setPassengers] = useState(day?.passengers ?? usual.passengers);
  const allAboardAt = iso(atIslandTime(islandDay(now), time));
  const hasPassed = millis(allAboardAt) <= now;

  function save(): void {
    ship.remember({ port, allAboardAt, passengers });
    onClose();
  }

  return (
    <Dialog title={text.title} onClose={onClose}>
      <Text size="small" tone="muted">
        {text.intro}
      </Text>
      <Choice
        fill
        label={text.port}
        options={CRUISE_PORTS.map((value) => ({ value, label: value.address }))}
        value={port}
        onChange={setPort}
      />
      <WhenPicker
        mode="time"
        label={text.allAboard}
        hint={text.shipTime(islandTime(now))}
        error={hasPassed ? text.timePassed : undefined}
        value={time}
        onChange={setTime}
      />
      <Stepper
        label={useText(rideText).passengers}
        max={MAX_PASSENGERS}
        value={passengers}
        onChange={setPassengers}
      />
      <Button label={useText(commonText).save} disabled={hasPassed} onPress={save} />
      {day && <Button kind="plain" label={text.forget} onPress={() => ship.forget()} />}
    </Dialog>
  );
}

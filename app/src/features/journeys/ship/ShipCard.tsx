import { MINUTE } from '@island-ride/core/time';
import Pencil from 'lucide-react-native/icons/pencil';
import Ship from 'lucide-react-native/icons/ship';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';
import { useNow } from '../../../api';
import { useDates, useText } from '../../../i18n';
import { Button, Card, IconButton, Row, Stack } from '../../../ui';
import { ShipDialog } from './ShipDialog';
import { type ShoreDay, useShip } from './shoreDay';
import { shipText } from './text';
import { WayBack } from './WayBack';

/** All that a resident ever sees of this: one quiet line at the foot of Home. */
export const ShipLink = observer(function ShipLink(): ReactNode {
  const text = useText(shipText);
  const day = useShip().dayAt(useNow(MINUTE));
  const [isAsking, setAsking] = useState(false);
  if (day) return null;
  return (
    <>
      <Button
        kind="plain"
        size="compact"
        icon={Ship}
        label={text.invitation}
        onPress={() => setAsking(true)}
      />
      {isAsking && <ShipDialog onClose={() => setAsking(false)} />}
    </>
  );
});

function DayAshore({ day }: { day: ShoreDay }): ReactNode {
  const text = useText(shipText);
  const { time } = useDates();
  const [isEditing, setEditing] = useState(false);
  return (
    <Card>
      <Stack gap="sm">
        <Row
          title={text.title}
          detail={text.summary(time(day.allAboardAt), day.port.address)}
          trailing={
            <IconButton icon={Pencil} label={text.change} onPress={() => setEditing(true)} />
          }
        />
        <WayBack day={day} />
      </Stack>
      {isEditing && <ShipDialog day={day} onClose={() => setEditing(false)} />}
    </Card>
  );
}

export const ShipCard = observer(function ShipCard(): ReactNode {
  const day = useShip().dayAt(useNow(MINUTE));
  return day && <DayAshore day={day} />;
});

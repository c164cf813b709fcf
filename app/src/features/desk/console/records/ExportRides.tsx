import type { Days } from '@island-ride/core/desk';
import { islandDay } from '@island-ride/core/time';
import Download from 'lucide-react-native/icons/download';
import { type ReactNode, useState } from 'react';
import { useClient } from '../../../../api';
import { useText } from '../../../../i18n';
import { Button, Dialog, Text, WhenPicker } from '../../../../ui';
import { ExportButton } from '../../../spreadsheets';
import { recordsText } from './text';

const BOUNDS = ['from', 'to'] as const;

export function ExportRides(): ReactNode {
  const { api, serverClock } = useClient();
  const text = useText(recordsText);
  const [days, setDays] = useState<Days | null>(null);

  function offerThisMonth(): void {
    const today = islandDay(serverClock.now());
    setDays({ from: today.replace(/\d\d$/, '01'), to: today });
  }

  return (
    <>
      <Button
        kind="secondary"
        size="compact"
        icon={Download}
        label={text.export}
        onPress={offerThisMonth}
      />
      {days && (
        <Dialog title={text.export} onClose={() => setDays(null)}>
          <Text tone="muted">{text.exportHint}</Text>
          {BOUNDS.map((bound) => (
            <WhenPicker
              key={bound}
              mode="date"
              label={text[bound]}
              value={days[bound]}
              onChange={(day) => setDays({ ...days, [bound]: day })}
            />
          ))}
          <ExportButton
            kind="primary"
            size="regular"
            download={() => api.desk.rides.export(days)}
          />
        </Dialog>
      )}
    </>
  );
}

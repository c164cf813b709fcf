import type { Tour } from '@island-ride/core/tours';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useClient, useRead } from '../../../../api';
import { commonText, useText } from '../../../../i18n';
import { type Remove, type ScreenProps, useNavigator, useRemoval } from '../../../../navigation';
import { ActionButton, Button, Card, Inline, Loaded, Screen, Stack } from '../../../../ui';
import { Photo } from '../../../photos';
import { TOUR_PHOTO } from '../../looks';
import { toursText } from '../../text';
import { TourHeading } from '../../catalogue/TourHeading';
import { SlotTable } from '../slots/SlotTable';
import { consoleText } from '../text';
import { TourStatus } from './TourTable';

function TourSummary({ tour, remove }: { tour: Tour; remove: Remove }): ReactNode {
  const { id } = tour;
  const navigator = useNavigator();
  const { tours } = useClient().api;
  const text = useText(consoleText);
  const common = useText(commonText);
  return (
    <Card>
      <Inline gap="md" align="flex-start">
        <View style={{ width: '28%', maxWidth: 104 }}>
          <Photo {...TOUR_PHOTO} url={tour.photoUrl} ratio={1} rounded />
        </View>
        <Stack gap="xs" grow>
          <TourHeading tour={tour} />
          <TourStatus tour={tour} />
        </Stack>
      </Inline>
      <Inline wrap align="flex-end">
        <Button
          kind="secondary"
          size="compact"
          icon={Pencil}
          label={common.edit}
          onPress={() => navigator.navigate('ConsoleEditTour', { id })}
        />
        <ActionButton
          kind="danger"
          size="compact"
          label={text.deleteTour}
          confirm={text.deleteTourQuestion}
          action={() => remove(() => tours.console.delete({ id }))}
        />
      </Inline>
    </Card>
  );
}

export function ConsoleTourScreen({ route }: ScreenProps<'ConsoleTour'>): ReactNode {
  const { id } = route.params;
  const navigator = useNavigator();
  const text = useText(consoleText);
  const { isRemoving, remove } = useRemoval('tours');
  const read = useRead('tours.console.get', { id }, { enabled: !isRemoving });
  const addSlots = (
    <Button
      icon={CalendarPlus}
      label={text.addSlots}
      onPress={() => navigator.navigate('ConsoleNewSlots', { id })}
    />
  );
  return (
    <Screen title={useText(toursText).tour} scroll={false} wide footer={read.data && addSlots}>
      <Loaded read={read}>
        {(tour) => <SlotTable tourId={id} header={<TourSummary tour={tour} remove={remove} />} />}
      </Loaded>
    </Screen>
  );
}

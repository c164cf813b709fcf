import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useRead } from '../../../api';
import { useText } from '../../../i18n';
import { type ScreenProps, useNavigator } from '../../../navigation';
import { Button, IconButton, Inline, Loaded, Screen, Stack } from '../../../ui';
import { Photo } from '../../photos';
import { TOUR_PHOTO } from '../looks';
import { toursText } from '../text';
import { TourHeading } from '../TourHeading';
import { SlotTable } from './SlotTable';
import { consoleText } from './text';
import { TourStatus } from './TourTable';

export function ConsoleTourScreen({ route }: ScreenProps<'ConsoleTour'>): ReactNode {
  const { id } = route.params;
  const navigator = useNavigator();
  const text = useText(consoleText);
  const read = useRead('tours.console.get', { id });
  return (
    <Screen
      title={useText(toursText).tour}
      scroll={false}
      wide
      actions={
        read.data && (
          <IconButton
            icon={Pencil}
            label={text.editTour}
            onPress={() => navigator.navigate('ConsoleEditTour', { id })}
          />
        )
      }
      footer={
        read.data && (
          <Button
            icon={CalendarPlus}
            label={text.addSlots}
            onPress={() => navigator.navigate('ConsoleNewSlots', { id })}
          />
        )
      }
    >
      <Loaded read={read}>
        {(tour) => (
          <SlotTable
            tourId={id}
            header={
              <Inline gap="md" align="flex-start">
                <View style={{ width: '28%', maxWidth: 104 }}>
                  <Photo {...TOUR_PHOTO} url={tour.photoUrl} ratio={1} rounded />
                </View>
                <Stack gap="xs" grow>
                  <TourHeading tour={tour} />
                  <TourStatus tour={tour} />
                </Stack>
              </Inline>
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}

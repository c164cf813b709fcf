import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useText } from '../../../i18n';
import { type ScreenProps, useNavigator } from '../../../navigation';
import { Button, Choice, Screen } from '../../../ui';
import { toursText } from '../text';
import { BookingTable } from './guests/BookingTable';
import { SlotTable } from './slots/SlotTable';
import { consoleText } from './text';
import { TourTable } from './catalogue/TourTable';

export function ConsoleToursScreen({ route }: ScreenProps<'ConsoleTours'>): ReactNode {
  const navigator = useNavigator();
  const text = useText(consoleText);
  const title = useText(toursText).tours;
  const view = route.params?.view ?? 'tours';
  const list = view === 'refunds' ? 'bookings' : view;

  const lists = (
    <Choice
      hideLabel
      label={text.show}
      options={[
        { value: 'tours', label: title },
        { value: 'slots', label: text.slots },
        { value: 'bookings', label: text.bookings },
      ]}
      value={list}
      onChange={(chosen) => navigator.setParams({ view: chosen })}
    />
  );
  const newTour = (
    <Button icon={Plus} label={text.newTour} onPress={() => navigator.navigate('ConsoleNewTour')} />
  );

  return (
    <Screen title={title} scroll={false} wide footer={list === 'tours' && newTour}>
      {list === 'tours' && <TourTable header={lists} />}
      {list === 'slots' && <SlotTable header={lists} />}
      {list === 'bookings' && (
        <BookingTable
          header={lists}
          refundDue={view === 'refunds'}
          onToggleRefunds={() =>
            navigator.setParams({ view: view === 'refunds' ? 'bookings' : 'refunds' })
          }
        />
      )}
    </Screen>
  );
}

import Building from 'lucide-react-native/icons/building';
import Calculator from 'lucide-react-native/icons/calculator';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import Compass from 'lucide-react-native/icons/compass';
import KeyRound from 'lucide-react-native/icons/key-round';
import LandPlot from 'lucide-react-native/icons/land-plot';
import MapPin from 'lucide-react-native/icons/map-pin';
import Package from 'lucide-react-native/icons/package';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useText } from '../../../../i18n';
import { Slot, useNavigator } from '../../../../navigation';
import { Card, Inline, Row, Section, Stack } from '../../../../ui';
import { menuText } from './menuText';

/** Side by side where there is room for both. */
const COLUMN = { flexBasis: 300, flexGrow: 1, flexShrink: 1 };

function Group({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Section title={title}>
      <Card padding="rows">{children}</Card>
    </Section>
  );
}

export function Menu(): ReactNode {
  const { groups, ...text } = useText(menuText);
  const go = useNavigator();
  return (
    <Inline wrap gap="xl" align="flex-start">
      <Stack gap="xl" style={COLUMN}>
        <Group title={groups.rides}>
          <Slot name="consoleRides" with={{}} />
        </Group>
        <Group title={groups.selling}>
          <Row icon={Package} {...text.orders} onPress={() => go.navigate('ConsoleOrders')} />
          <Row
            icon={ShoppingBag}
            {...text.products}
            onPress={() => go.navigate('ConsoleProducts')}
          />
          <Row
            icon={CalendarDays}
            {...text.slots}
            onPress={() => go.navigate('ConsoleTours', { view: 'slots' })}
          />
          <Row
            icon={Compass}
            {...text.tours}
            onPress={() => go.navigate('ConsoleTours', { view: 'tours' })}
          />
        </Group>
        <Group title={groups.safety}>
          <Slot name="consoleSafety" with={{}} />
        </Group>
      </Stack>
      <Stack gap="xl" style={COLUMN}>
        <Group title={groups.people}>
          <Row
            icon={CarTaxiFront}
            {...text.drivers}
            onPress={() => go.navigate('ConsoleDrivers')}
          />
          <Row
            icon={UsersRound}
            {...text.accounts}
            onPress={() => go.navigate('ConsoleAccounts')}
          />
          <Slot name="consolePeople" with={{}} />
        </Group>
        <Group title={groups.setup}>
          <Row icon={Calculator} {...text.fares} onPress={() => go.navigate('ConsoleFares')} />
          <Row icon={LandPlot} {...text.tariff} onPress={() => go.navigate('ConsoleTariff')} />
          <Row icon={MapPin} {...text.places} onPress={() => go.navigate('ConsolePlaces')} />
          <Slot name="consoleSetup" with={{}} />
        </Group>
        <Group title={groups.office}>
          <Row icon={Building} {...text.office} onPress={() => go.navigate('ConsoleOffice')} />
          <Row
            icon={KeyRound}
            {...text.reviewers}
            onPress={() => go.navigate('ConsoleReviewers')}
          />
          <Row icon={ScrollText} {...text.log} onPress={() => go.navigate('ConsoleLog')} />
        </Group>
      </Stack>
    </Inline>
  );
}

import type { NearDriver, RideStanding } from '@island-ride/core/desk';
import type { UseQueryResult } from '@tanstack/react-query';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useText } from '../../../../i18n';
import {
  ActionButton,
  Banner,
  Card,
  dial,
  IconButton,
  Inline,
  Loaded,
  SearchInput,
  Section,
  Skeleton,
  Stack,
  Text,
} from '../../../../ui';
import { actionsText } from './text';

interface Props {
  standing: UseQueryResult<RideStanding>;
  search: string;
  onSearch: (search: string) => void;
  labelFor: (plate: string) => string;
  choose: (driverId: string) => Promise<void>;
}

function Candidate({
  driver,
  labelFor,
  choose,
}: Pick<Props, 'labelFor' | 'choose'> & { driver: NearDriver }): ReactNode {
  const text = useText(actionsText);
  const { id, fullName, phone, distanceKm, vehiclePlate, seats } = driver;
  return (
    <Inline spread wrap>
      <Stack gap="none" style={{ flexShrink: 1 }}>
        <Text bold>{fullName}</Text>
        <Text size="small" tone="muted">
          {text.driverFacts(distanceKm.toFixed(1), vehiclePlate, seats)}
        </Text>
      </Stack>
      <Inline style={{ flexShrink: 1 }}>
        <IconButton icon={Phone} label={text.ring(fullName)} onPress={() => dial(phone)} />
        <ActionButton
          grow
          kind="secondary"
          size="compact"
          label={labelFor(vehiclePlate)}
          action={() => choose(id)}
        />
      </Inline>
    </Inline>
  );
}

export function DriverChoice({ standing, search, onSearch, ...choosing }: Props): ReactNode {
  const text = useText(actionsText);
  return (
    <Section title={text.chooseDriver}>
      <Loaded read={standing} skeleton={<Skeleton rows={1} />}>
        {({ offeredTo, freeDrivers }) => (
          <Card>
            {offeredTo && (
              <Banner
                icon={Hourglass}
                message={text.asking(`${offeredTo.fullName} · ${offeredTo.vehiclePlate}`)}
              />
            )}
            <SearchInput label={text.findDriver} value={search} onChange={onSearch} />
            {freeDrivers.map((driver) => (
              <Candidate key={driver.id} driver={driver} {...choosing} />
            ))}
            {freeDrivers.length === 0 && (
              <Text size="small" tone="muted">
                {offeredTo ? text.nobodyElse : text.nobodyFree}
              </Text>
            )}
          </Card>
        )}
      </Loaded>
    </Section>
  );
}

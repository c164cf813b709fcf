import type { Driver } from '@island-ride/core/drivers';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import type { ReactNode } from 'react';
import { useText } from '../../i18n';
import { useNavigator } from '../../navigation';
import { Button, Card, Row, Section, Text } from '../../ui';
import { OfficeCard } from '../office';
import { ApplicationStatus } from './ApplicationStatus';
import { driversText } from './text';
import { useDriver } from './useDriver';

function Application({ driver, onEdit }: { driver: Driver; onEdit: () => void }): ReactNode {
  const navigator = useNavigator();
  const text = useText(driversText);
  return (
    <Card>
      <ApplicationStatus status={driver.status} />
      {driver.status === 'approved' ? (
        <Button label={text.start} onPress={() => navigator.popTo('Tabs', { screen: 'Drive' })} />
      ) : (
        <Text size="small" tone="muted">
          {text.statusHint[driver.status]}
        </Text>
      )}
      <Row
        icon={CarTaxiFront}
        title={driver.vehiclePlate}
        detail={`${driver.vehicleMake} · ${text.seatCount(driver.seats)}`}
      />
      <Button
        kind="secondary"
        label={driver.status === 'rejected' ? text.applyAgain : text.changeVehicle}
        onPress={onEdit}
      />
    </Card>
  );
}

/** How the application to drive stands, or the way to make one. */
export function DrivingSection(): ReactNode {
  const driver = useDriver().data;
  const navigator = useNavigator();
  const text = useText(driversText);
  const edit = (): void => navigator.navigate('Vehicle');
  if (driver === undefined) return null;
  return (
    <Section title={text.driving}>
      {driver ? (
        <Application driver={driver} onEdit={edit} />
      ) : (
        <Card padding="rows">
          <Row icon={CarTaxiFront} title={text.apply} detail={text.applyHint} onPress={edit} />
        </Card>
      )}
      {driver && !driver.approved && <OfficeCard />}
    </Section>
  );
}

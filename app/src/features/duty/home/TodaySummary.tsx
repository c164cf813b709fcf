import type { DriverAtWork } from '@island-ride/core/drivers';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useDates, useText } from '../../../i18n';
import { useNavigator } from '../../../navigation';
import { Banner, Row, Stack, Text, usePriceText } from '../../../ui';
import { PushBanner } from '../../notifications';
import { DueReservation, useReservations } from '../coming/Reservation';
import { comingText } from '../coming/text';
import { earningsText } from '../earnings/text';
import { UnpaidTrips } from '../earnings/UnpaidTrips';
import { useEarnings } from '../earnings/useEarnings';
import { OutboxBanners } from '../reporting/OutboxBanners';
import { PositionBanner } from '../reporting/PositionBanner';
import { homeText } from './text';

export type DutyState = keyof typeof homeText.en.title;

/** The sheet of Driver home between offers: what needs seeing to, then how the day stands. */
export function TodaySummary({
  driver,
  state,
}: {
  driver: DriverAtWork;
  state: DutyState;
}): ReactNode {
  const navigator = useNavigator();
  const text = useText(homeText);
  const earnings = useText(earningsText);
  const coming = useText(comingText);
  const priceText = usePriceText();
  const dates = useDates();
  const today = useEarnings().data?.today;
  const [next] = useReservations();
  return (
    <>
      <Text tone="muted">{text.hint[state]}</Text>
      {driver.offlineForSilence && !driver.online && (
        <Banner tone="warning" message={text.setOffline} />
      )}
      <PositionBanner isOnDuty={state !== 'offDuty'} />
      <OutboxBanners />
      {driver.online && <PushBanner />}
      {next && <DueReservation ride={next} />}
      <UnpaidTrips />
      <Stack gap="none">
        <Row
          icon={Wallet}
          title={earnings.earnings}
          detail={today && text.today(priceText(today.total), earnings.tripCount(today.trips))}
          onPress={() => navigator.navigate('Earnings')}
        />
        <Row
          icon={CalendarClock}
          title={coming.comingRides}
          detail={next ? text.nextReserved(dates.dayAndTime(next.pickupAt)) : text.reserveOne}
          onPress={() => navigator.navigate('ComingRides')}
        />
      </Stack>
    </>
  );
}

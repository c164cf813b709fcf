import { type Obstacle, refusalFor } from '@island-ride/core/privacy';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useText } from '../../../i18n';
import { useNavigator } from '../../../navigation';
import { Card, Row, Section, useErrorText } from '../../../ui';
import { consoleText } from './text';

const SCREEN_OF = {
  WAITS_FOR_RIDE: 'Ride',
  WAITS_FOR_INCIDENT: 'Ride',
  WAITS_FOR_ORDER: 'ConsoleOrder',
  WAITS_FOR_ORDER_REFUND: 'ConsoleOrder',
  WAITS_FOR_TOUR_REFUND: 'ConsoleTourBooking',
} as const;

export function Obstacles({ obstacles }: { obstacles: Obstacle[] }): ReactNode {
  const navigator = useNavigator();
  const text = useText(consoleText);
  const word = useErrorText();
  if (obstacles.length === 0) return null;
  // A ride can be both someone's own and booked under their number.
  const distinct = new Map(obstacles.map((obstacle) => [obstacle.id, obstacle]));

  function open({ why, id }: Obstacle): void {
    if (why === 'LAST_OPERATOR') navigator.navigate('ConsoleAccounts');
    else navigator.navigate(SCREEN_OF[why], { id });
  }

  return (
    <Section title={text.waitsFor}>
      <Card padding="rows">
        {[...distinct].map(([id, obstacle]) => (
          <Row
            key={id}
            icon={Hourglass}
            tone="warning"
            title={word(refusalFor(obstacle))}
            onPress={() => open(obstacle)}
          />
        ))}
      </Card>
    </Section>
  );
}

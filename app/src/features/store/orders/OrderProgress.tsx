import { type Order, ORDER_STEPS, ORDER_WORDS, type OrderStatus } from '@island-ride/core/store';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import PackageCheck from 'lucide-react-native/icons/package-check';
import PackageOpen from 'lucide-react-native/icons/package-open';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDates, useText } from '../../../i18n';
import {
  Card,
  Fact,
  IconDisc,
  Inline,
  makeStyles,
  radius,
  space,
  Stack,
  Status,
  type StatusLook,
  Text,
  useAnnouncement,
} from '../../../ui';
import { storeText } from '../text';

const LOOKS: Record<OrderStatus, StatusLook> = {
  placed: { icon: ReceiptText, tone: 'warning' },
  preparing: { icon: PackageOpen, tone: 'primary' },
  ready: { icon: PackageCheck, tone: 'primary' },
  out_for_delivery: { icon: Truck, tone: 'primary' },
  completed: { icon: CircleCheck, tone: 'muted' },
  cancelled: { icon: CircleX, tone: 'danger' },
};

export function OrderStatusBadge({ status }: { status: OrderStatus }): ReactNode {
  return <Status {...LOOKS[status]} label={useText(ORDER_WORDS).statuses[status]} />;
}

interface Props {
  order: Order;
  /** What its customer should expect or do, said in place of the step's number. */
  next?: string;
}

/** Where an order stands, how far along that is, and when it reached each step so far. */
export function OrderProgress({ order, next }: Props): ReactNode {
  const { status, fulfilment, history, cancelReason } = order;
  const styles = useStyles();
  const text = useText(storeText);
  const { statuses } = useText(ORDER_WORDS);
  const { dayAndTime } = useDates();
  const steps: readonly OrderStatus[] = ORDER_STEPS[fulfilment];
  const done = steps.indexOf(status) + 1;
  const detail = next ?? (done > 0 ? text.stepsOf(done, steps.length) : cancelReason);
  useAnnouncement(statuses[status]);

  return (
    <Card>
      <Inline gap="md" role="status" aria-live="polite">
        <IconDisc glyph={LOOKS[status].icon} tone={done > 0 ? 'primary' : 'danger'} size={56} />
        <Stack gap="none" grow>
          <Text size="title">{statuses[status]}</Text>
          {detail !== '' && (
            <Text size="small" tone="muted">
              {detail}
            </Text>
          )}
        </Stack>
      </Inline>
      {done > 0 && (
        <Inline gap="xs">
          {steps.map((step, index) => (
            <View key={step} style={[styles.step, index < done && styles.done]} />
          ))}
        </Inline>
      )}
      <Stack gap="xs">
        {history.map((step) => (
          <Fact key={step.status} label={statuses[step.status]}>
            {dayAndTime(step.at)}
          </Fact>
        ))}
      </Stack>
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  step: { flex: 1, height: space.sm, borderRadius: radius.round, backgroundColor: colors.divider },
  done: { backgroundColor: colors.primary },
}));

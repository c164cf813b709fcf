import type { Notification } from '@island-ride/core/notifications';
import Bell from 'lucide-react-native/icons/bell';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useClient, usePages, useShown } from '../../api';
import { useDates, useText } from '../../i18n';
import {
  ActionButton,
  Card,
  EmptyState,
  IconDisc,
  Inline,
  PagedList,
  Screen,
  Stack,
  Status,
  Text,
  useIsLargeText,
} from '../../ui';
import { PushBanner } from './PushBanner';
import { usePushes } from './pushes';
import { notificationsText } from './text';
import { useOpenTarget } from './useOpenTarget';

const ICONS = { ride: CarTaxiFront, tour: TreePalm, order: ShoppingBag };

function NotificationCard({ notification }: { notification: Notification }): ReactNode {
  const { title, body, targetType, readAt, createdAt } = notification;
  const text = useText(notificationsText);
  const when = useDates().dayAndTime(createdAt);
  const isLargeText = useIsLargeText();
  const open = useOpenTarget();
  return (
    <Card
      label={[title, body, when, !readAt && text.unread].filter(Boolean).join(', ')}
      onPress={() => open(notification)}
    >
      <Inline gap="md" align="flex-start">
        {!isLargeText && <IconDisc glyph={ICONS[targetType]} tone={readAt ? 'muted' : 'primary'} />}
        <Stack gap="xs" grow>
          <Text bold>{title}</Text>
          <Text size="small">{body}</Text>
          <Inline spread wrap>
            <Text size="caption" tone="muted">
              {when}
            </Text>
            {!readAt && <Status icon={Bell} tone="primary" label={text.unread} />}
          </Inline>
        </Stack>
      </Inline>
    </Card>
  );
}

export const NotificationsScreen = observer(function NotificationsScreen(): ReactNode {
  const { api } = useClient();
  const shown = useShown('notifications');
  const text = useText(notificationsText);
  const pages = usePages('notifications.list', {});

  const hasUnread = pages.data?.some(({ readAt }) => !readAt);
  return (
    <Screen
      title={text.title}
      scroll={false}
      footer={
        hasUnread && (
          <ActionButton
            kind="secondary"
            label={text.readAll}
            action={() => shown(api.notifications.readAll({}))}
          />
        )
      }
    >
      <PagedList
        pages={pages}
        keyOf={({ id }) => id}
        header={usePushes().areOff && <PushBanner />}
        empty={<EmptyState icon={Bell} title={text.none} hint={text.noneHint} />}
      >
        {(notification) => <NotificationCard notification={notification} />}
      </PagedList>
    </Screen>
  );
});

import { type Closure, isAnnounced } from '@island-ride/core/closures';
import { MINUTE } from '@island-ride/core/time';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { POLL_INTERVAL, useNow, useRead, useUser } from '../../api';
import { useText } from '../../i18n';
import { Dialog, Icon, makeStyles, radius, space, Stack, Text, Touchable } from '../../ui';
import { OfficeCard } from '../office';
import { closuresText } from './text';
import { useClosureHeadline } from './useClosureHeadline';

function Notice({ closure }: { closure: Closure }): ReactNode {
  const styles = useStyles();
  const text = useText(closuresText);
  const now = useNow(POLL_INTERVAL);
  const headline = useClosureHeadline()(closure, now);
  const [isOpen, setOpen] = useState(false);
  if (!isAnnounced(closure, now)) return null;
  return (
    <>
      <Touchable
        label={`${headline}. ${closure.message}`}
        onPress={() => setOpen(true)}
        style={styles.notice}
      >
        <Icon glyph={TriangleAlert} tone="danger" size={22} />
        <Stack gap="none" grow>
          <Text size="caption" bold>
            {headline}
          </Text>
          <Text size="caption" numberOfLines={2}>
            {closure.message}
          </Text>
        </Stack>
        <Icon glyph={ChevronRight} tone="muted" size={20} />
      </Touchable>
      {isOpen && (
        <Dialog title={text.title} onClose={() => setOpen(false)}>
          <Text bold>{headline}</Text>
          <Text>{closure.message}</Text>
          <Text size="small" tone="muted">
            {text.meaning}
          </Text>
          <OfficeCard />
        </Dialog>
      )}
    </>
  );
}

/** Kept on the phone, since a storm takes the signal away. */
export function ClosureBanner(): ReactNode {
  // A visitor has no socket to bring the news.
  const freshness = useUser() ? { steady: true } : { refetchInterval: MINUTE };
  const { data } = useRead('closures.list', undefined, { keep: true, ...freshness });
  return data?.items.map((closure) => <Notice key={closure.id} closure={closure} />);
}

const useStyles = makeStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.sm,
    backgroundColor: colors.dangerSoft,
  },
}));

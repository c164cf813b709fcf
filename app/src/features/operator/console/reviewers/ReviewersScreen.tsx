import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useClient, usePages, useShown } from '../../../../api';
import { useDates, useText } from '../../../../i18n';
import { ActionButton, Button, Card, EmptyState, PagedList, Screen, Text } from '../../../../ui';
import { TwoLines } from '../TwoLines';
import { NewReviewerDialog } from './NewReviewerDialog';
import { reviewersText } from './text';

export function ReviewersScreen(): ReactNode {
  const { reviewers } = useClient().api.accounts;
  const text = useText(reviewersText);
  const dates = useDates();
  const shown = useShown('accounts');
  const pages = usePages('accounts.reviewers.list', {});
  const [isAdding, setAdding] = useState(false);
  return (
    <Screen
      title={text.title}
      scroll={false}
      footer={<Button icon={Plus} label={text.add} onPress={() => setAdding(true)} />}
    >
      <PagedList
        pages={pages}
        keyOf={({ userId }) => userId}
        header={
          <Text size="small" tone="muted">
            {text.about}
          </Text>
        }
        empty={<EmptyState icon={KeyRound} title={text.none} hint={text.noneHint} />}
      >
        {({ userId, email, endsAt }) => (
          <Card>
            <TwoLines first={email} second={text.until(dates.dayAndTime(endsAt))} />
            <ActionButton
              kind="danger"
              size="compact"
              label={text.end.label}
              confirm={text.end}
              action={() => shown(reviewers.end({ userId }))}
            />
          </Card>
        )}
      </PagedList>
      {isAdding && <NewReviewerDialog onClose={() => setAdding(false)} />}
    </Screen>
  );
}

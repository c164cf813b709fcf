import { MAX_REVIEW_DAYS, type Reviewer } from '@island-ride/core/accounts';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';
import { useClient, useShown } from '../../../../api';
import { useDates, useText } from '../../../../i18n';
import {
  ActionButton,
  Banner,
  Button,
  Choice,
  Dialog,
  Field,
  Text,
  useShare,
} from '../../../../ui';
import { reviewersText, reviewNotes } from './text';

const LENGTHS = [7, 30, MAX_REVIEW_DAYS];

export function NewReviewerDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { reviewers } = useClient().api.accounts;
  const text = useText(reviewersText);
  const dates = useDates();
  const share = useShare();
  const shown = useShown('accounts');
  const [days, setDays] = useState(30);
  const [made, setMade] = useState<Reviewer & { code: string }>();

  if (made) {
    return (
      <Dialog title={text.made} onClose={onClose}>
        <Field label={text.email}>
          <Text selectable>{made.email}</Text>
        </Field>
        <Field label={text.code}>
          <Text selectable size="display">
            {made.code}
          </Text>
        </Field>
        <Banner message={`${text.shownOnce}\n${text.until(dates.dayAndTime(made.endsAt))}`} />
        <Button
          icon={Share}
          label={text.share}
          onPress={() => share({ title: 'Island Ride', text: reviewNotes(made) })}
        />
      </Dialog>
    );
  }
  return (
    <Dialog title={text.add} onClose={onClose}>
      <Choice
        fill
        label={text.length}
        options={LENGTHS.map((value) => ({ value, label: text.days(value) }))}
        value={days}
        onChange={setDays}
      />
      <ActionButton label={text.add} action={() => shown(reviewers.add({ days })).then(setMade)} />
    </Dialog>
  );
}

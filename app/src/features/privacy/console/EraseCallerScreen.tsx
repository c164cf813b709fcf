import { formatPhone } from '@island-ride/core/accounts';
import { ByPhone, type CallerRecords } from '@island-ride/core/privacy';
import Phone from 'lucide-react-native/icons/phone';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { useClient, useRead } from '../../../api';
import { useText } from '../../../i18n';
import { useNavigator } from '../../../navigation';
import {
  ActionButton,
  Card,
  EmptyState,
  Loaded,
  Row,
  Screen,
  SubmitButton,
  Text,
  TextField,
  toast,
  useForm,
} from '../../../ui';
import { Obstacles } from './Obstacles';
import { consoleText } from './text';

function Records({ names, rides, orders, obstacles }: CallerRecords): ReactNode {
  const text = useText(consoleText);
  if (names.length === 0) {
    return <EmptyState icon={SearchX} title={text.noRecords} hint={text.noRecordsHint} />;
  }
  return (
    <>
      <Card padding="rows">
        <Row icon={Phone} title={names.join(', ')} detail={text.records(rides, orders)} />
      </Card>
      <Obstacles obstacles={obstacles} />
    </>
  );
}

export function EraseCallerScreen(): ReactNode {
  const { callers } = useClient().api.privacy;
  const navigator = useNavigator();
  const text = useText(consoleText);
  const form = useForm(ByPhone, { phone: '' });
  const [phone, setPhone] = useState('');
  const read = useRead(
    'privacy.callers.find',
    { phone },
    { enabled: phone !== '', alsoOn: ['rides', 'safety', 'store'] },
  );

  async function erase(): Promise<void> {
    await callers.erase({ phone });
    toast.success(text.erased);
    navigator.goBack();
  }

  const footer = read.data?.names.length ? (
    <ActionButton
      kind="alarm"
      label={text.erase}
      blockedBy={read.data.obstacles.length > 0 && text.waits}
      confirm={text.eraseQuestion(formatPhone(phone))}
      action={erase}
    />
  ) : (
    <SubmitButton form={form} label={text.find} action={(typed) => setPhone(typed.phone)} />
  );
  return (
    <Screen title={text.eraseCaller} footer={footer}>
      <Text size="small" tone="muted">
        {text.callerHint}
      </Text>
      <TextField
        form={form}
        name="phone"
        kind="phone"
        autoComplete="off"
        label={text.phone}
        onChange={() => setPhone('')}
      />
      {phone !== '' && <Loaded read={read}>{(records) => <Records {...records} />}</Loaded>}
    </Screen>
  );
}

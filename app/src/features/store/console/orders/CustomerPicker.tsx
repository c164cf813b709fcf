import { formatPhone } from '@island-ride/core/accounts';
import { PhoneCustomer } from '@island-ride/core/store';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactNode, useState } from 'react';
import { useRead } from '../../../../api';
import { commonText, useText } from '../../../../i18n';
import {
  Card,
  Choice,
  Dialog,
  Row,
  SearchInput,
  SubmitButton,
  TextField,
  useForm,
  useIsWide,
} from '../../../../ui';
import { Matches, MAX_MATCHES } from './Matches';
import { ordersText } from './text';

interface Customer extends PhoneCustomer {
  /** Null for a caller who has no account. */
  userId: string | null;
}

interface Props {
  value: Customer | null;
  onChange: (customer: Customer) => void;
}

function AccountSearch({ onChange }: Props): ReactNode {
  const text = useText(ordersText);
  const [search, setSearch] = useState('');
  const read = useRead(
    'store.console.orders.customers',
    { search, limit: MAX_MATCHES },
    { smooth: true },
  );
  return (
    <>
      <SearchInput
        autoFocus={useIsWide()}
        label={text.searchAccounts}
        value={search}
        onChange={setSearch}
      />
      <Matches read={read}>
        {({ id, fullName, phone, email }) => (
          <Row
            key={id}
            title={fullName}
            detail={`${formatPhone(phone)}\n${email}`}
            onPress={() => onChange({ userId: id, fullName, phone })}
          />
        )}
      </Matches>
    </>
  );
}

function CallerForm({ value, onChange }: Props): ReactNode {
  const text = useText(ordersText);
  const { fullName = '', phone = '' } = value?.userId === null ? value : {};
  const form = useForm(PhoneCustomer, { fullName, phone: formatPhone(phone) });
  return (
    <>
      <TextField form={form} name="fullName" kind="name" autoComplete="off" label={text.fullName} />
      <TextField form={form} name="phone" kind="phone" autoComplete="off" label={text.phone} />
      <SubmitButton
        form={form}
        label={useText(commonText).done}
        action={(caller) => onChange({ ...caller, userId: null })}
      />
    </>
  );
}

/** Once an order exists, a caller's details can be corrected, but it cannot pass to someone else. */
export function CustomerPicker({
  value,
  onChange,
  isFixed,
}: Props & { isFixed: boolean }): ReactNode {
  const text = useText(ordersText);
  const [kind, setKind] = useState<'account' | 'caller' | null>(null);
  const isCaller = value?.userId === null;
  const Picker = kind === 'caller' ? CallerForm : AccountSearch;

  function choose(customer: Customer): void {
    onChange(customer);
    setKind(null);
  }

  return (
    <Card padding="rows">
      <Row
        icon={UserRound}
        title={value?.fullName ?? text.chooseCustomer}
        detail={value ? formatPhone(value.phone) : undefined}
        onPress={isFixed && !isCaller ? undefined : () => setKind(isCaller ? 'caller' : 'account')}
      />
      {kind && (
        <Dialog title={text.customer} onClose={() => setKind(null)}>
          {!isFixed && (
            <Choice
              fill
              hideLabel
              label={text.customer}
              options={[
                { value: 'account', label: text.kinds.account },
                { value: 'caller', label: text.kinds.caller },
              ]}
              value={kind}
              onChange={setKind}
            />
          )}
          <Picker value={value} onChange={choose} />
        </Dialog>
      )}
    </Card>
  );
}

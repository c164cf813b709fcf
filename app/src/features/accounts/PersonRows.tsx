import { formatPhone, nameOf, type User } from '@island-ride/core/accounts';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useText } from '../../i18n';
import { Avatar, dial, Row } from '../../ui';
import { accountsText } from './text';

/** Who someone is, and how the office reaches them. */
export function PersonRows({
  person,
}: {
  person: Pick<User, 'fullName' | 'email' | 'phone'>;
}): ReactNode {
  const text = useText(accountsText);
  const name = nameOf(person);
  return (
    <>
      <Row
        leading={<Avatar name={name} />}
        title={name}
        detail={person.fullName ? person.email : text.noProfile}
      />
      {person.phone !== '' && (
        <Row
          icon={Phone}
          title={formatPhone(person.phone)}
          detail={text.call}
          onPress={() => dial(person.phone)}
        />
      )}
    </>
  );
}

import type { Role, User } from '@island-ride/core/accounts';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useText } from '../../../../i18n';
import { Status, type StatusLook } from '../../../../ui';
import { accountsText } from './text';

const LOOKS: Record<Role | 'suspended', StatusLook> = {
  rider: { icon: UserRound, tone: 'muted' },
  driver: { icon: CarTaxiFront, tone: 'primary' },
  operator: { icon: ShieldCheck, tone: 'warning' },
  suspended: { icon: CirclePause, tone: 'danger' },
};

export function Standing({ user }: { user: User }): ReactNode {
  const standing = user.suspended ? 'suspended' : user.role;
  return <Status {...LOOKS[standing]} label={useText(accountsText).standings[standing]} />;
}

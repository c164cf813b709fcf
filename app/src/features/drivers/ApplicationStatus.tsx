import type { DriverStatus } from '@island-ride/core/drivers';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useText } from '../../i18n';
import { Status, type StatusLook } from '../../ui';
import { driversText } from './text';

const LOOKS: Record<DriverStatus, StatusLook> = {
  pending: { icon: Hourglass, tone: 'warning' },
  approved: { icon: BadgeCheck, tone: 'primary' },
  rejected: { icon: CircleX, tone: 'danger' },
  suspended: { icon: CirclePause, tone: 'danger' },
};

export function ApplicationStatus({ status }: { status: DriverStatus }): ReactNode {
  return <Status {...LOOKS[status]} label={useText(driversText).status[status]} />;
}

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactNode, use } from 'react';
import { Unreachable } from '../../api';
import { commonText, useText } from '../../i18n';
import { Button } from '../actions/Button';
import { Banner } from '../content/Banner';
import { EmptyState } from './EmptyState';
import { IsPartContext } from './IsPartContext';
import { Skeleton } from './Skeleton';
import { useErrorText } from './useErrorText';

interface Props<Answer> {
  read: { data: Answer | undefined; error: Error | null; refetch: () => unknown };
  skeleton?: ReactNode;
  children?: (answer: Answer) => ReactNode;
}

/** The loading, error and offline states of a read. An earlier answer is shown over any of them. */
export function Loaded<Answer>({ read, skeleton, children }: Props<Answer>): ReactNode {
  const text = useText(commonText);
  const wordError = useErrorText();
  const isPart = use(IsPartContext);
  if (read.data !== undefined) return children?.(read.data);
  if (!read.error) return skeleton === undefined ? <Skeleton rows={isPart ? 2 : 4} /> : skeleton;

  const icon = read.error instanceof Unreachable ? WifiOff : CircleAlert;
  const isOffline = read.error instanceof Unreachable && read.error.why === 'offline';
  const title = isOffline ? text.offline : text.couldNotLoad;
  const why = wordError(read.error);
  const retry = { label: text.tryAgain, onPress: () => read.refetch() };
  return isPart ? (
    <Banner tone="warning" icon={icon} message={`${title}\n${why}`}>
      <Button size="compact" {...retry} />
    </Banner>
  ) : (
    <EmptyState icon={icon} tone="warning" isAlert title={title} hint={why}>
      <Button kind="secondary" {...retry} />
    </EmptyState>
  );
}

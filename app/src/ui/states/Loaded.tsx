import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { Unreachable } from '../../api';
import { commonText, useText } from '../../i18n';
import { Button } from '../actions/Button';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';
import { useErrorText } from './useErrorText';

interface Props<Answer> {
  read: { data: Answer | undefined; error: Error | null; refetch: () => unknown };
  skeleton?: ReactNode;
  children?: (answer: Answer) => ReactNode;
}

/** The loading, error and offline states of a read. An earlier answer is shown over any of them. */
export function Loaded<Answer>({
  read,
  skeleton = <Skeleton />,
  children,
}: Props<Answer>): ReactNode {
  const text = useText(commonText);
  const wordError = useErrorText();
  if (read.data !== undefined) return children?.(read.data);
  if (!read.error) return skeleton;
  return (
    <EmptyState
      icon={read.error instanceof Unreachable ? WifiOff : CircleAlert}
      tone="muted"
      title={text.couldNotLoad}
      hint={wordError(read.error)}
    >
      <Button kind="secondary" label={text.tryAgain} onPress={() => read.refetch()} />
    </EmptyState>
  );
}

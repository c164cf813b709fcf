import type { ReactNode } from 'react';
import { useNavigator } from '../../../navigation';
import { ActionButton, type ActionButtonProps } from '../../../ui';

interface Props extends Pick<ActionButtonProps, 'label' | 'confirm'> {
  remove: () => Promise<void>;
}

/** Leaves the screen first, or it would read again what is gone. A refusal then shows as a toast. */
export function DeleteButton({ remove, ...button }: Props): ReactNode {
  const navigator = useNavigator();
  function leaveAndRemove(): Promise<void> {
    navigator.goBack();
    return remove();
  }
  return <ActionButton kind="danger" size="compact" {...button} action={leaveAndRemove} />;
}

import { observer } from 'mobx-react-lite';
import { type ReactNode, type Ref, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { type Attempt, Unreachable, useAction, useClient } from '../../api';
import { commonText, useText } from '../../i18n';
import { Banner } from '../content/Banner';
import { Text } from '../content/Text';
import { ConfirmDialog, type Question } from '../layout/Dialog';
import { Stack } from '../layout/Stack';
import { toast } from '../states/toast';
import { useErrorText } from '../states/useErrorText';
import { Button, type ButtonProps } from './Button';

export interface ActionButtonProps extends Omit<ButtonProps, 'onPress' | 'busy' | 'disabled'> {
  action: (attempt: Attempt) => unknown;
  /** Disables the button and says why. `true` is for a reason that the screen already shows. */
  blockedBy?: string | boolean | null;
  /** Asked first. */
  confirm?: Question;
  /** For a driver's steps, which wait on the phone until there is signal. */
  worksOffline?: boolean;
  /** Lets a form's Enter key press it. */
  trigger?: Ref<() => void>;
}

/** The one place that handles being offline, waiting, double taps, retries and refusals. */
export const ActionButton = observer(function ActionButton({
  action,
  blockedBy,
  confirm,
  worksOffline,
  trigger,
  grow,
  ...button
}: ActionButtonProps): ReactNode {
  const text = useText(commonText);
  const wordError = useErrorText();
  const { isOnline } = useClient().connectivity;
  const { run, isPending, error } = useAction(action);
  const [isAsking, setAsking] = useState(false);
  // A small button shares its line with others, and leaves the explaining to the offline banner.
  const noSignal = button.size === 'compact' || text.needsConnection;
  const obstacle = isOnline || worksOffline ? blockedBy : noSignal;

  const isShown = useRef(false);
  useEffect(() => {
    isShown.current = true;
    return () => void (isShown.current = false);
  }, []);

  async function act(): Promise<void> {
    setAsking(false);
    const failure = await run();
    // What the button acted on can vanish while it waits, as an offer does.
    if (failure && !isShown.current) toast.error(wordError(failure));
  }

  function press(): void {
    if (obstacle) return;
    if (confirm && !(error instanceof Unreachable)) setAsking(true);
    else void act();
  }
  useImperativeHandle(trigger, () => press);

  return (
    <Stack gap="sm" style={grow && { flexGrow: 1, flexShrink: 1 }}>
      {error && <Banner tone="danger" message={wordError(error)} />}
      {typeof obstacle === 'string' && (
        <Text size="small" tone="muted" center>
          {obstacle}
        </Text>
      )}
      <Button
        {...button}
        label={error instanceof Unreachable ? text.tryAgain : button.label}
        disabled={Boolean(obstacle)}
        busy={isPending}
        onPress={press}
      />
      {confirm && isAsking && (
        <ConfirmDialog {...confirm} onYes={() => void act()} onNo={() => setAsking(false)} />
      )}
    </Stack>
  );
});

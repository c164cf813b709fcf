import type { StepKind } from '@island-ride/core/duty';
import { type ReactNode, useEffect, useState } from 'react';
import { useClient } from '../../../api';
import { ActionButton, type ActionButtonProps } from '../../../ui';
import { useReporter } from '../reporting/reporter';

/** Each step appears where the last one was, and none can be undone, so a double tap must miss. */
const SETTLING_TIME = 700;

interface Props extends Pick<ActionButtonProps, 'label' | 'kind' | 'size'> {
  rideId: string;
  steps: StepKind[];
}

/** Takes a step at once, with or without signal. */
export function StepButton({ rideId, steps, size = 'large', ...button }: Props): ReactNode {
  const { clock } = useClient().ports;
  const reporter = useReporter();
  const offered = steps.join();
  const [settled, setSettled] = useState<string>();
  useEffect(() => clock.after(SETTLING_TIME, () => setSettled(offered)), [clock, offered]);

  async function take(): Promise<void> {
    for (const step of steps) await reporter.take(step, rideId);
  }

  return (
    <ActionButton
      {...button}
      size={size}
      worksOffline
      blockedBy={settled !== offered}
      action={take}
    />
  );
}

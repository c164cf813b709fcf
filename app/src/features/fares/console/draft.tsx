import type { Tariff, Tariffs, Zone } from '@island-ride/core/fares';
import { toPosition } from '@island-ride/core/places';
import type { ReactNode } from 'react';
import { putAnswer, useClient, useRead } from '../../../api';
import type { MapArea } from '../../../ports';
import { Loaded, Screen } from '../../../ui';

export interface Editor extends Tariffs {
  /** Replaces the draft, unless somebody else has changed it since this one was read. */
  save: (draft: Tariff) => Promise<void>;
}

/** Shows the loading and error states of a screen that works on the tariff, and then that screen. */
export function WithEditor({
  title,
  children,
}: {
  title: string;
  children: (editor: Editor) => ReactNode;
}): ReactNode {
  const client = useClient();
  const read = useRead('fares.tariff.get', undefined);
  if (!read.data) {
    return (
      <Screen title={title}>
        <Loaded read={read} />
      </Screen>
    );
  }

  const { version } = read.data;
  async function save(draft: Tariff): Promise<void> {
    const saved = await client.api.fares.tariff.saveDraft({ version, draft });
    putAnswer(client, ['fares.tariff.get', undefined], saved);
  }
  return children({ ...read.data, save });
}

export function toArea({ id, name, corners }: Zone): MapArea {
  return { id, name, ring: corners.map(toPosition) };
}

export function byName(zones: Zone[]): Zone[] {
  return [...zones].sort((a, b) => a.name.localeCompare(b.name));
}

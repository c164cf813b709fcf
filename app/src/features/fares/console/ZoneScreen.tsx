import { GivenZone, isTangled, withoutZone, withZone, type Zone } from '@island-ride/core/fares';
import Undo from 'lucide-react-native/icons/undo-2';
import { nanoid } from 'nanoid/non-secure';
import { type ReactNode, useState } from 'react';
import { commonText, useText } from '../../../i18n';
import { type ScreenProps, useNavigator } from '../../../navigation';
import {
  ActionButton,
  Button,
  Inline,
  MapScreen,
  SubmitButton,
  Text,
  TextField,
  UnsavedGuard,
  useField,
  useForm,
} from '../../../ui';
import { type Editor, toArea, WithEditor } from './draft';
import { tariffText } from './text';
import { useBorder } from './useBorder';

export function ZoneScreen({ route }: ScreenProps<'ConsoleTariffZone'>): ReactNode {
  const text = useText(tariffText);
  return (
    <WithEditor title={text.zones}>
      {(editor) => (
        <ZoneForm
          editor={editor}
          zone={editor.draft.zones.find(({ id }) => id === route.params?.id)}
        />
      )}
    </WithEditor>
  );
}

function ZoneForm({ editor: { draft, save }, zone }: { editor: Editor; zone?: Zone }): ReactNode {
  const navigator = useNavigator();
  const text = useText(tariffText);
  const common = useText(commonText);
  const [initial] = useState<Zone>(() => zone ?? { id: nanoid(8), name: '', corners: [] });
  const form = useForm(GivenZone, initial);
  const { corners, held, ...border } = useBorder(useField(form, 'corners'), Boolean(zone));

  async function keep(drawn: Zone): Promise<void> {
    await save(withZone(draft, drawn));
    navigator.popTo('ConsoleTariff');
  }

  async function remove(): Promise<void> {
    await save(withoutZone(draft, initial.id));
    navigator.popTo('ConsoleTariff');
  }

  const isUnfinished = corners.length < 3;
  return (
    <MapScreen
      title={zone?.name ?? text.newZone}
      sheet="half"
      map={{
        label: text.zonesMap,
        focus: initial.corners,
        areas: [
          ...draft.zones.filter(({ id }) => id !== initial.id).map(toArea),
          { ...toArea({ id: initial.id, name: '', corners }), isSelected: true },
        ],
        dots: corners.map((corner, index) => ({
          ...corner,
          id: String(index),
          tone: index === held ? 'danger' : 'primary',
        })),
        onPress: border.place,
        onDotPress: (id) => border.hold(Number(id)),
      }}
      footer={
        <SubmitButton
          form={form}
          label={common.save}
          blockedBy={isUnfinished || (isTangled({ corners }) && text.tangled)}
          action={keep}
        />
      }
    >
      <Text size="small" tone="muted" aria-live="polite">
        {text.drawing[held === null ? (isUnfinished ? 'start' : 'adjust') : 'move']}
      </Text>
      <TextField form={form} name="name" label={text.zoneName} />
      <Inline wrap>
        <Button
          kind="secondary"
          size="compact"
          icon={Undo}
          label={text.undo}
          disabled={!border.canUndo}
          onPress={border.undo}
        />
        {held !== null && (
          <Button
            kind="secondary"
            size="compact"
            label={text.removeCorner}
            onPress={border.removeHeld}
          />
        )}
        {zone && held === null && (
          <ActionButton
            kind="danger"
            size="compact"
            label={common.delete}
            confirm={{ ...text.deleteZone, label: common.delete }}
            action={remove}
          />
        )}
      </Inline>
      <UnsavedGuard form={form} />
    </MapScreen>
  );
}

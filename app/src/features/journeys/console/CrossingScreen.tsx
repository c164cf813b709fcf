import { type Crossing, NewCrossing } from '@island-ride/core/journeys';
import { FERRY_TERMINALS, ISLANDS } from '@island-ride/core/places';
import Ship from 'lucide-react-native/icons/ship';
import type { ReactNode } from 'react';
import { type Attempt, useClient, useRead, useShown } from '../../../api';
import { commonText, useText } from '../../../i18n';
import { type ScreenProps, useNavigator } from '../../../navigation';
import {
  editsIn,
  EmptyState,
  Loaded,
  Screen,
  Stack,
  SubmitButton,
  TextField,
  UnsavedGuard,
  useForm,
} from '../../../ui';
import { ShoreFields } from './ShoreFields';
import { crossingsText } from './text';

const BLANK = {
  name: '',
  price: '',
  stKitts: { pier: FERRY_TERMINALS['St Kitts'], departures: [] },
  nevis: { pier: FERRY_TERMINALS.Nevis, departures: [] },
};

function CrossingForm({ crossing }: { crossing?: Crossing }): ReactNode {
  const { api } = useClient();
  const shown = useShown('journeys');
  const navigator = useNavigator();
  const text = useText(crossingsText);
  const form = useForm(NewCrossing, crossing ?? BLANK);

  async function save(values: NewCrossing, attempt: Attempt): Promise<void> {
    const { create, edit } = api.journeys.crossings;
    await shown(
      crossing ? edit({ ...editsIn(form, values), id: crossing.id }) : create(values, attempt),
    );
    navigator.popTo('ConsoleCrossings');
  }

  return (
    <Screen
      title={crossing ? text.edit : text.add}
      footer={<SubmitButton form={form} label={useText(commonText).save} action={save} />}
    >
      <Stack>
        <TextField form={form} name="name" label={text.name} hint={text.nameHint} />
        <TextField form={form} name="minutes" kind="count" label={text.minutes} />
        <TextField form={form} name="price" kind="amount" label={text.price} />
      </Stack>
      {ISLANDS.map((island) => (
        <ShoreFields key={island} form={form} island={island} />
      ))}
      <UnsavedGuard form={form} />
    </Screen>
  );
}

export function NewCrossingScreen(): ReactNode {
  return <CrossingForm />;
}

export function EditCrossingScreen({ route }: ScreenProps<'ConsoleCrossing'>): ReactNode {
  const text = useText(crossingsText);
  const read = useRead('journeys.crossings.list', undefined);
  const crossing = read.data?.items.find(({ id }) => id === route.params.id);
  if (crossing) return <CrossingForm crossing={crossing} />;
  return (
    <Screen title={text.edit}>
      <Loaded read={read}>{() => <EmptyState icon={Ship} title={text.gone} />}</Loaded>
    </Screen>
  );
}

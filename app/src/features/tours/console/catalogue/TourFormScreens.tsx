import { NewTour, type Tour } from '@island-ride/core/tours';
import type { ReactNode } from 'react';
import { type Attempt, useClient, useRead, useShown } from '../../../../api';
import { commonText, useText } from '../../../../i18n';
import { type ScreenProps, useNavigator } from '../../../../navigation';
import { editsIn, OnceFresh, Screen, SubmitButton, useForm } from '../../../../ui';
import { consoleText } from '../text';
import { TourFields } from './TourFields';

export function NewTourScreen(): ReactNode {
  const navigator = useNavigator();
  const { tours } = useClient().api;
  const shown = useShown('tours');
  const text = useText(consoleText);
  const common = useText(commonText);
  const form = useForm(NewTour, {
    title: '',
    description: '',
    meetAddress: '',
    pricePerPerson: '',
    photoUrl: '',
    active: true,
  });

  async function create(tour: NewTour, attempt: Attempt): Promise<void> {
    const { id } = await shown(tours.console.create(tour, attempt));
    navigator.replace('ConsoleTour', { id });
  }

  return (
    <Screen
      title={text.newTour}
      footer={<SubmitButton form={form} label={common.save} action={create} />}
    >
      <TourFields form={form} />
    </Screen>
  );
}

function TourEditor({ tour: { id, retired: _retired, ...fields } }: { tour: Tour }): ReactNode {
  const navigator = useNavigator();
  const { tours } = useClient().api;
  const shown = useShown('tours');
  const text = useText(consoleText);
  const common = useText(commonText);
  const form = useForm(NewTour, fields);

  async function edit(values: NewTour): Promise<void> {
    const edits = editsIn(form, values);
    // The server renames a point that moves without its words.
    if ('meetLat' in edits || 'meetLon' in edits) edits.meetAddress = values.meetAddress;
    await shown(tours.console.edit({ id, ...edits }));
    navigator.goBack();
  }

  return (
    <Screen
      title={text.editTour}
      footer={<SubmitButton form={form} label={common.save} action={edit} />}
    >
      <TourFields form={form} />
    </Screen>
  );
}

export function EditTourScreen({ route }: ScreenProps<'ConsoleEditTour'>): ReactNode {
  const text = useText(consoleText);
  const read = useRead('tours.console.get', { id: route.params.id });
  return (
    <OnceFresh read={read} title={text.editTour}>
      {(tour) => <TourEditor tour={tour} />}
    </OnceFresh>
  );
}

import { NewTour, type Tour } from '@island-ride/core/tours';
import type { ReactNode } from 'react';
import { useRead } from '../../../api';
import { commonText, useText } from '../../../i18n';
import { type ScreenProps, useNavigator } from '../../../navigation';
import { editsIn, Loaded, Screen, SubmitButton, useForm } from '../../../ui';
import { consoleText } from './text';
import { TourFields } from './TourFields';
import { useSave } from './useSave';

export function NewTourScreen(): ReactNode {
  const navigator = useNavigator();
  const save = useSave();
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

  async function create(tour: NewTour): Promise<void> {
    const { id } = await save((tours) => tours.console.create(tour));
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
  const save = useSave();
  const text = useText(consoleText);
  const common = useText(commonText);
  const form = useForm(NewTour, fields);

  async function edit(values: NewTour): Promise<void> {
    const edits = editsIn(form, values);
    // The server renames a point that moves without its words.
    if ('meetLat' in edits || 'meetLon' in edits) edits.meetAddress = values.meetAddress;
    await save((tours) => tours.console.edit({ id, ...edits }));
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
  const tour = useRead('tours.console.get', { id: route.params.id });
  if (tour.data) return <TourEditor tour={tour.data} />;
  return (
    <Screen title={text.editTour}>
      <Loaded read={tour} />
    </Screen>
  );
}

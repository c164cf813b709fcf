import { PLACE_KIND_WORDS } from '@island-ride/core/places';
import { type ManagedPlace, whereabouts } from '@island-ride/core/places';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { usePages } from '../../../api';
import { useText } from '../../../i18n';
import { useNavigator } from '../../../navigation';
import { Button, EmptyState, Screen, SearchInput, Stack, Status, Table } from '../../../ui';
import { consoleText } from './text';

function Standing({ place }: { place: ManagedPlace }): ReactNode {
  const text = useText(consoleText).standings;
  if (place.hidden) return <Status icon={EyeOff} tone="muted" label={text.hidden} />;
  if (place.approximate)
    return <Status icon={CircleDashed} tone="warning" label={text.approximate} />;
  return <Status icon={CircleCheck} tone="primary" label={text.exact} />;
}

export function PlacesScreen(): ReactNode {
  const text = useText(consoleText);
  const kinds = useText(PLACE_KIND_WORDS);
  const navigator = useNavigator();
  const [search, setSearch] = useState('');
  const pages = usePages('places.list', { search }, { smooth: true });
  return (
    <Screen
      wide
      title={text.title}
      scroll={false}
      footer={
        <Button
          icon={Plus}
          label={text.add}
          onPress={() => navigator.navigate('ConsoleNewPlace')}
        />
      }
    >
      <Stack gap="md" grow>
        <SearchInput label={text.search} value={search} onChange={setSearch} />
        <Table
          pages={pages}
          keyOf={({ id }) => id}
          empty={<EmptyState icon={SearchX} tone="muted" title={text.none} hint={text.noneHint} />}
          open={{
            label: (place) => `${place.name}, ${whereabouts(place)}`,
            onPress: ({ id }) => navigator.navigate('ConsolePlace', { id }),
          }}
          columns={[
            { title: text.name, cell: ({ name }) => name, share: 2 },
            { title: text.kind, cell: ({ kind }) => kinds[kind] },
            { title: text.where, cell: whereabouts, share: 1.5 },
            { title: text.origin, cell: ({ origin }) => text.origins[origin] },
            { title: text.pin, cell: (place) => <Standing place={place} /> },
          ]}
        />
      </Stack>
    </Screen>
  );
}

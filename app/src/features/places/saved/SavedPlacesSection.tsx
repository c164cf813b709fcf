import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useText } from '../../../i18n';
import { useNavigator } from '../../../navigation';
import { Card, Loaded, Row, Section } from '../../../ui';
import { savedPlaceIcon } from '../icons';
import { usePickPlace } from '../picking';
import { placesText } from '../text';
import { useSavedPlacesRead, useSavePlace } from './savedPlaces';

export function SavedPlacesSection(): ReactNode {
  const text = useText(placesText).saved;
  const navigator = useNavigator();
  const pickPlace = usePickPlace();
  const savePlace = useSavePlace();
  return (
    <Section title={text.title}>
      <Loaded read={useSavedPlacesRead()}>
        {({ items }) => (
          <Card padding="rows">
            {items.map(({ id, label, address }) => (
              <Row
                key={id}
                icon={savedPlaceIcon(label)}
                title={label}
                detail={address}
                onPress={() => navigator.navigate('EditSavedPlace', { id })}
              />
            ))}
            <Row
              icon={Plus}
              tone="muted"
              title={text.add}
              detail={items.length === 0 ? text.addHint : undefined}
              onPress={() => pickPlace({ purpose: 'place', onPicked: savePlace })}
            />
          </Card>
        )}
      </Loaded>
    </Section>
  );
}

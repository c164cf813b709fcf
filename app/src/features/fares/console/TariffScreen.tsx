import { tariffChanges, wordSurcharges } from '@island-ride/core/fares';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleOff from 'lucide-react-native/icons/circle-off';
import LandPlot from 'lucide-react-native/icons/land-plot';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useLanguage, useText } from '../../../i18n';
import { useNavigator } from '../../../navigation';
import { Button, Card, Chip, EmptyState, Fact, Inline, Screen, Section, Status } from '../../../ui';
import { InlineMap } from '../../places';
import { byName, type Editor, toArea, WithEditor } from './draft';
import { FaresSection } from './FaresSection';
import { Panes } from './Panes';
import { RulesDialog } from './RulesDialog';
import { tariffText } from './text';

export function TariffScreen(): ReactNode {
  const text = useText(tariffText);
  return <WithEditor title={text.title}>{(editor) => <Overview editor={editor} />}</WithEditor>;
}

function Overview({ editor }: { editor: Editor }): ReactNode {
  const navigator = useNavigator();
  const text = useText(tariffText);
  const { live, draft } = editor;
  const changeCount = tariffChanges(live, draft, useLanguage()).length;

  if (draft.zones.length === 0 && changeCount === 0) {
    const draw = (): void => navigator.navigate('ConsoleTariffZone');
    return (
      <Screen title={text.title} footer={<Button label={text.drawZone} onPress={draw} />}>
        <EmptyState icon={LandPlot} title={text.noTariff} hint={text.noTariffHint} />
      </Screen>
    );
  }

  const review = (): void => navigator.navigate('ConsoleTariffReview');
  return (
    <Screen
      title={text.title}
      wide
      footer={changeCount > 0 && <Button label={text.review(changeCount)} onPress={review} />}
    >
      <Inline wrap>
        {live.active ? (
          <Status icon={CircleCheck} tone="primary" label={text.inForce} />
        ) : (
          <Status icon={CircleOff} tone="muted" label={text.notInForce} />
        )}
        {changeCount > 0 && <Status icon={Pencil} tone="warning" label={text.unpublished} />}
      </Inline>
      <Panes
        first={
          <>
            <ZonesSection editor={editor} />
            <RulesSection editor={editor} />
          </>
        }
        second={draft.zones.length > 0 && <FaresSection editor={editor} />}
      />
    </Screen>
  );
}

function ZonesSection({ editor }: { editor: Editor }): ReactNode {
  const navigator = useNavigator();
  const text = useText(tariffText);
  const { zones } = editor.draft;
  const draw = (): void => navigator.navigate('ConsoleTariffZone');
  return (
    <Section
      title={text.zones}
      action={
        <Button kind="secondary" size="compact" icon={Plus} label={text.drawZone} onPress={draw} />
      }
    >
      <InlineMap
        label={text.zonesMap}
        height={300}
        focus={zones.flatMap(({ corners }) => corners)}
        // At this size the names would hide the zones.
        areas={zones.map((zone) => toArea({ ...zone, name: '' }))}
      />
      <Inline wrap>
        {byName(zones).map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            onPress={() => navigator.navigate('ConsoleTariffZone', { id })}
          />
        ))}
      </Inline>
    </Section>
  );
}

function RulesSection({ editor }: { editor: Editor }): ReactNode {
  const text = useText(tariffText);
  const language = useLanguage();
  const [isEditing, setEditing] = useState(false);
  const edit = (): void => setEditing(true);
  return (
    <Section
      title={text.rules}
      action={
        <Button
          kind="secondary"
          size="compact"
          icon={Pencil}
          label={text.editRules}
          onPress={edit}
        />
      }
    >
      <Card>
        <Fact label={text.active}>{editor.draft.active ? text.yes : text.no}</Fact>
        {wordSurcharges(editor.draft, language).map(({ label, value }) => (
          <Fact key={label} label={label}>
            {value || text.noCharge}
          </Fact>
        ))}
      </Card>
      {isEditing && <RulesDialog editor={editor} onClose={() => setEditing(false)} />}
    </Section>
  );
}

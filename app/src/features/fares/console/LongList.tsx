import { type ReactNode, useState } from 'react';
import { commonText, useText } from '../../../i18n';
import { Button, Card } from '../../../ui';

const PAGE = 25;

/** A tariff can hold thousands of fares, so its rows are drawn a page at a time. */
export function LongList<Item>({
  items,
  children,
}: {
  items: Item[];
  children: (item: Item, index: number) => ReactNode;
}): ReactNode {
  const common = useText(commonText);
  const [shown, setShown] = useState(PAGE);
  return (
    <Card padding="rows">
      {items.slice(0, shown).map(children)}
      {items.length > shown && (
        <Button kind="plain" label={common.showMore} onPress={() => setShown(2 * shown)} />
      )}
    </Card>
  );
}

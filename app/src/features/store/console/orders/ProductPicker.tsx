import type { Product } from '@island-ride/core/store';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useRead } from '../../../../api';
import { useText } from '../../../../i18n';
import { Button, Dialog, Row, SearchInput, useIsWide, usePriceText } from '../../../../ui';
import { Thumbnail } from '../../products/ProductPhoto';
import { Matches, MAX_MATCHES } from './Matches';
import { ordersText } from './text';

interface Props {
  onPick: (product: Product) => void;
}

function ProductSearch({ onPick }: Props): ReactNode {
  const text = useText(ordersText);
  const priceText = usePriceText();
  const [search, setSearch] = useState('');
  const read = useRead('store.products.list', { search, limit: MAX_MATCHES }, { smooth: true });
  return (
    <>
      <SearchInput
        autoFocus={useIsWide()}
        label={text.searchProducts}
        value={search}
        onChange={setSearch}
      />
      <Matches read={read}>
        {(product) => (
          <Row
            key={product.id}
            leading={<Thumbnail url={product.photoUrl} width={48} />}
            title={product.name}
            detail={`${priceText(product.price)} · ${text.inStock(product.stock)}`}
            onPress={() => onPick(product)}
          />
        )}
      </Matches>
    </>
  );
}

export function ProductPicker({ onPick }: Props): ReactNode {
  const text = useText(ordersText);
  const [isOpen, setOpen] = useState(false);

  function pick(product: Product): void {
    onPick(product);
    setOpen(false);
  }

  return (
    <>
      <Button kind="secondary" icon={Plus} label={text.addItem} onPress={() => setOpen(true)} />
      {isOpen && (
        <Dialog title={text.addItem} onClose={() => setOpen(false)}>
          <ProductSearch onPick={pick} />
        </Dialog>
      )}
    </>
  );
}

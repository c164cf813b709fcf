import { spellingKey } from '@island-ride/core/spreadsheets';
import type { NewProduct } from '@island-ride/core/store';
import type { ReactNode } from 'react';
import { useRead } from '../../../../api';
import { useText } from '../../../../i18n';
import { Chip, type Form, Inline, Stack, TextField, Toggle, useField } from '../../../../ui';
import { PhotoField } from '../../../photos';
import { PRODUCT_PHOTO } from '../../products/ProductPhoto';
import { productsText } from './text';

const MAX_SUGGESTIONS = 8;

function CategorySuggestions({ form }: { form: Form<NewProduct> }): ReactNode {
  const { value, onChange } = useField(form, 'category');
  const categories = useRead('store.products.categories', undefined).data?.items ?? [];
  const suggestions = categories
    .filter(({ name }) => name !== value && spellingKey(name).includes(spellingKey(value)))
    .slice(0, MAX_SUGGESTIONS);
  if (suggestions.length === 0) return null;
  return (
    <Inline wrap>
      {suggestions.map(({ name }) => (
        <Chip key={name} label={name} onPress={() => onChange(name)} />
      ))}
    </Inline>
  );
}

export function ProductFields({
  form,
  stockHint,
}: {
  form: Form<NewProduct>;
  stockHint?: string;
}): ReactNode {
  const text = useText(productsText);
  const { fields } = text;
  const { value: isActive = true, onChange: setActive } = useField(form, 'active');
  return (
    <Stack>
      <TextField form={form} name="name" label={fields.name} />
      <Stack gap="sm">
        <TextField form={form} name="category" label={fields.category} />
        <CategorySuggestions form={form} />
      </Stack>
      <Inline gap="md" align="flex-start">
        <Stack grow>
          <TextField form={form} name="price" kind="amount" label={text.priceInXcd} />
        </Stack>
        <Stack grow>
          <TextField form={form} name="stock" kind="count" label={fields.stock} hint={stockHint} />
        </Stack>
      </Inline>
      <TextField form={form} name="description" label={fields.description} multiline />
      <PhotoField {...PRODUCT_PHOTO} {...useField(form, 'photoUrl')} />
      <Toggle label={text.onSale} hint={text.onSaleHint} value={isActive} onChange={setActive} />
    </Stack>
  );
}

import { isRefusal } from '@island-ride/core/api';
import { NewProduct, type Product } from '@island-ride/core/store';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { type Attempt, useClient, useRead, useShown } from '../../../../api';
import { commonText, useText } from '../../../../i18n';
import { type Remove, type ScreenProps, useNavigator, useRemoval } from '../../../../navigation';
import {
  ActionButton,
  editsIn,
  OnceFresh,
  Screen,
  SubmitButton,
  UnsavedGuard,
  useField,
  useForm,
} from '../../../../ui';
import { ProductFields } from './ProductFields';
import { productsText } from './text';

const BLANK = { name: '', category: '', description: '', price: '', photoUrl: '', active: true };

export function NewProductScreen(): ReactNode {
  const { products } = useClient().api.store.console;
  const text = useText(productsText);
  const common = useText(commonText);
  const navigator = useNavigator();
  const shown = useShown('store');
  const form = useForm(NewProduct, BLANK);

  async function save(product: NewProduct, attempt: Attempt): Promise<void> {
    await shown(products.create(product, attempt));
    navigator.goBack();
  }

  return (
    <Screen
      title={text.add}
      footer={<SubmitButton form={form} label={common.save} action={save} />}
    >
      <ProductFields form={form} />
      <UnsavedGuard form={form} />
    </Screen>
  );
}

interface EditProps {
  product: Product;
  isRemoving: boolean;
  remove: Remove;
}

function EditProduct({ product: { id, ...current }, isRemoving, remove }: EditProps): ReactNode {
  const { products } = useClient().api.store.console;
  const text = useText(productsText);
  const common = useText(commonText);
  const navigator = useNavigator();
  const shown = useShown('store');
  const form = useForm(NewProduct, current);
  const stock = useField(form, 'stock');
  const stockWas = form.formState.defaultValues?.stock;
  const isRecounted = stock.value !== stockWas;

  // The field follows sales until the operator types a figure of their own.
  const followSales = useEffectEvent((defaultValue: number) => {
    if (!isRecounted) form.resetField('stock', { defaultValue });
  });
  useEffect(() => followSales(current.stock), [current.stock]);

  async function save(values: NewProduct): Promise<void> {
    try {
      await shown(products.edit({ id, stockWas, ...editsIn(form, values) }));
    } catch (error) {
      // The refusal shows the operator the new stock, so saving again is a decision made on it.
      if (isRefusal(error, 'STOCK_CHANGED')) {
        form.resetField('stock', { defaultValue: Number(error.data?.stock) });
        stock.onChange(values.stock);
      }
      throw error;
    }
    navigator.goBack();
  }

  const hasSold = isRecounted && current.stock !== stockWas;
  return (
    <Screen
      title={text.edit}
      footer={<SubmitButton form={form} label={common.save} action={save} />}
    >
      <ProductFields form={form} stockHint={hasSold ? text.stockNow(current.stock) : undefined} />
      <ActionButton
        kind="danger"
        icon={Trash}
        label={text.delete}
        confirm={text.deleteQuestion}
        action={() => remove(() => products.delete({ id }))}
      />
      {!isRemoving && <UnsavedGuard form={form} />}
    </Screen>
  );
}

export function EditProductScreen({ route }: ScreenProps<'ConsoleProduct'>): ReactNode {
  const removal = useRemoval('store');
  const read = useRead(
    'store.console.products.get',
    { id: route.params.id },
    { enabled: !removal.isRemoving },
  );
  return (
    <OnceFresh read={read} title={useText(productsText).edit}>
      {(product) => <EditProduct key={product.id} product={product} {...removal} />}
    </OnceFresh>
  );
}

import { type Money, times } from '@island-ride/core/money';
import type { CheckedLine } from '@island-ride/core/store';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useText } from '../../../i18n';
import {
  Card,
  IconButton,
  Inline,
  Price,
  Stack,
  Status,
  Stepper,
  Text,
  useIsLargeText,
  usePriceText,
} from '../../../ui';
import { Thumbnail } from '../products/ProductPhoto';
import { StockStatus } from '../products/StockStatus';
import { storeText } from '../text';

export interface EditableLine extends CheckedLine {
  photoUrl?: string;
  /** What it cost when it was chosen. */
  formerPrice?: Money;
}

interface Props {
  lines: EditableLine[];
  /** A quantity of 0 removes the line. */
  onChange: (productId: string, qty: number) => void;
}

export function LineEditor({ lines, onChange }: Props): ReactNode {
  const text = useText(storeText);
  const isLargeText = useIsLargeText();
  const priceText = usePriceText();
  return (
    <Stack gap="sm">
      {lines.map(
        ({ productId, name, qty, unitPrice, available, photoUrl, formerPrice = unitPrice }) => (
          <Card key={productId}>
            <Inline gap="md" align="flex-start">
              {!isLargeText && <Thumbnail url={photoUrl} width={64} />}
              <Stack gap="xs" grow>
                <Text bold>{name}</Text>
                <Text size="small" tone="muted">
                  {text.each(priceText(unitPrice))}
                </Text>
              </Stack>
              <IconButton
                icon={Trash}
                label={text.remove(name)}
                onPress={() => onChange(productId, 0)}
              />
            </Inline>
            {formerPrice !== unitPrice && (
              <Status icon={Tag} tone="warning" label={text.priceWas(priceText(formerPrice))} />
            )}
            {qty > available && <StockStatus stock={available} lowAt={qty} />}
            {available > 0 && (
              <Inline spread wrap>
                <Stepper
                  label={name}
                  hideLabel
                  value={qty}
                  max={available}
                  onChange={(next) => onChange(productId, Math.min(next, available))}
                />
                <Price amount={times(unitPrice, qty)} bold />
              </Inline>
            )}
          </Card>
        ),
      )}
    </Stack>
  );
}

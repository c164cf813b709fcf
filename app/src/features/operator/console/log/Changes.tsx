import { formatPhone } from '@island-ride/core/accounts';
import { type FieldChange, LOGGED_FIELDS, type LoggedField } from '@island-ride/core/audit';
import { PLACE_KIND_WORDS } from '@island-ride/core/places';
import { ORDER_WORDS } from '@island-ride/core/store';
import { type ReactNode, useState } from 'react';
import { commonText, useDates, useLanguage, useText } from '../../../../i18n';
import { Button, Stack, Text, usePriceText } from '../../../../ui';
import { logText } from './text';

/** A published tariff can change hundreds of fares. */
const SHOWN_AT_FIRST = 5;

type Wording = (value: string, isNew: boolean) => string;

function lookUpIn(words: Record<string, string>): Wording {
  return (value) => words[value] ?? value;
}

function useWordings(): Record<NonNullable<LoggedField['kind']>, Wording> {
  const text = useText(logText);
  return {
    amount: usePriceText(),
    time: useDates().dayAndTime,
    phone: formatPhone,
    photo: (_address, isNew) => (isNew ? text.newPhoto : text.oldPhoto),
    yesOrNo: lookUpIn(text.answers),
    fulfilment: lookUpIn(useText(ORDER_WORDS).fulfilments),
    payment: lookUpIn(useText(commonText).paymentMethod),
    placeKind: lookUpIn(useText(PLACE_KIND_WORDS)),
  };
}

function Change({ field, from, to }: FieldChange): ReactNode {
  const language = useLanguage();
  const { empty } = useText(logText);
  const wordings = useWordings();
  const known = LOGGED_FIELDS.get(field);
  const word = known?.kind ? wordings[known.kind] : String;
  return (
    <Text size="small">
      <Text size="small" tone="muted">{`${known?.[language] ?? field}: `}</Text>
      {`${from ? word(from, false) : empty} → ${to ? word(to, true) : empty}`}
    </Text>
  );
}

export function Changes({ changes }: { changes: FieldChange[] }): ReactNode {
  const text = useText(logText);
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);
  return (
    <Stack gap="none" align="flex-start">
      {changes.slice(0, limit).map((change, index) => (
        <Change key={index} {...change} />
      ))}
      {changes.length > limit && (
        <Button
          kind="plain"
          size="compact"
          label={text.showMore(changes.length - limit)}
          onPress={() => setLimit(changes.length)}
        />
      )}
    </Stack>
  );
}

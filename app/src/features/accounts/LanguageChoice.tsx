import { type Language, LANGUAGES } from '@island-ride/core/language';
import type { ReactNode } from 'react';
import { useText } from '../../i18n';
import { Choice } from '../../ui';
import { accountsText } from './text';

/** Each is named in itself, for someone who cannot read the other. */
const OPTIONS = LANGUAGES.map((value) => ({ value, label: accountsText[value].languageName }));

export function LanguageChoice(props: {
  value: Language;
  onChange: (language: Language) => void;
  hideLabel?: boolean;
}): ReactNode {
  return <Choice fill label={useText(accountsText).language} options={OPTIONS} {...props} />;
}

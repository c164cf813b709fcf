import { Refusal } from '@island-ride/core/protocol';
import { Unreachable } from '../../api';
import { commonText, useLanguage, wordRefusal } from '../../i18n';

export function useErrorText(): (error: unknown) => string {
  const language = useLanguage();
  const text = commonText[language];
  return (error) => {
    if (error instanceof Refusal) return wordRefusal(error, language);
    return error instanceof Unreachable ? text.unreachable[error.why] : text.unexpected;
  };
}

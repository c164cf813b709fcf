import { type Language, translated } from '@island-ride/core/language';

/** `expected` is keyed by what a schema in `core` says that a value must be. */
const issueText = translated({
  en: {
    required: 'This is required',
    tooLong: (most: string) => `Use at most ${most} characters`,
    atLeast: (least: string) => `Enter ${least} or more`,
    atMost: (most: string) => `Enter ${most} or less`,
    invalid: 'Check this and try again',
    expected: {
      'a number': 'Enter a number',
      'an integer': 'Enter a whole number',
      'an amount': 'Enter an amount, such as 12.50',
      'an e-mail address': 'Enter an e-mail address, such as ann@example.com',
      'a six-digit code': 'Enter the six digits from the e-mail',
      'a phone number': 'Enter seven digits, or a foreign number starting with +',
    },
  },
  es: {
    required: 'Este dato es obligatorio',
    tooLong: (most) => `Usa como máximo ${most} caracteres`,
    atLeast: (least) => `Escribe ${least} o más`,
    atMost: (most) => `Escribe ${most} o menos`,
    invalid: 'Revisa este dato',
    expected: {
      'a number': 'Escribe un número',
      'an integer': 'Escribe un número entero',
      'an amount': 'Escribe un importe, como 12.50',
      'an e-mail address': 'Escribe un correo, como ana@example.com',
      'a six-digit code': 'Escribe los seis dígitos del correo',
      'a phone number': 'Escribe siete dígitos, o un número extranjero que empiece por +',
    },
  },
});

interface Issue {
  code: string;
  expected: string;
  data?: unknown;
  rule?: unknown;
}

/** Words what a schema found wrong with a field. */
export function wordIssue({ code, expected, data, rule }: Issue, language: Language): string {
  const text = issueText[language];
  const wordings: Partial<Record<string, string>> = text.expected;
  if (code === 'required' || code === 'minLength' || (data ?? '') === '') return text.required;
  if (code === 'maxLength') return text.tooLong(String(rule));
  if (code === 'min') return text.atLeast(String(rule));
  if (code === 'max') return text.atMost(String(rule));
  return wordings[expected] ?? text.invalid;
}

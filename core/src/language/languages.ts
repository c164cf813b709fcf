import { type } from 'arktype';

export const LANGUAGES = ['en', 'es'] as const;

export const Language = type.enumerated(...LANGUAGES);
export type Language = typeof Language.infer;

export type Translated<Text> = Record<Language, Text>;

/** English sets the shape, so a missing or stray translation does not compile. */
export function translated<Text>(text: { en: Text; es: NoInfer<Text> }): Translated<Text> {
  return text;
}

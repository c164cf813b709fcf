import type { Language } from '@island-ride/core/language';

export const PHONE = { width: 390, height: 844 };
export const LAPTOP = { width: 1280, height: 800 };
const SMALL_PHONE = { width: 320, height: 640 };

export interface View {
  name: string;
  viewport: typeof PHONE;
  colorScheme: 'light' | 'dark';
  /** The font size in the browser's settings, which the app follows as it does a phone's. */
  textSize: `${number}%`;
  language: Language;
}

export const USUAL: View = {
  name: 'light',
  viewport: PHONE,
  colorScheme: 'light',
  textSize: '100%',
  language: 'en',
};

export const VIEWS: View[] = [
  USUAL,
  { ...USUAL, name: 'large-text', textSize: '200%' },
  { ...USUAL, name: 'small', viewport: SMALL_PHONE },
  { ...USUAL, name: 'spanish', viewport: SMALL_PHONE, language: 'es' },
  { ...USUAL, name: 'dark', colorScheme: 'dark' },
  // Last, since a screen that is laid out afresh may close its dialog.
  { ...USUAL, name: 'laptop', viewport: LAPTOP },
];

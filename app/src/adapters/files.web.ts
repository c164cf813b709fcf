import { MINUTE } from '@island-ride/core/time';
import { getDocumentAsync } from 'expo-document-picker';
import type { Files } from '../ports';

async function pick(type: string[]): Promise<File | null> {
  return (await getDocumentAsync({ type, base64: false })).assets?.[0]?.file ?? null;
}

export const files: Files = {
  // With HEIC left off this list, Safari hands over a JPEG of it.
  pickPhoto: () => pick(['image/jpeg', 'image/png', 'image/webp']),
  pickSpreadsheet: () => pick(['text/csv', '.csv', '.tsv', '.txt']),

  save(file) {
    const href = URL.createObjectURL(file);
    Object.assign(document.createElement('a'), { href, download: file.name }).click();
    // Safari asks before it downloads, and reads the address only then.
    setTimeout(() => URL.revokeObjectURL(href), MINUTE);
    return Promise.resolve();
  },
};

import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File as StoredFile, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import type { Files } from '../ports';

/** The server keeps nothing wider, so sending more would only spend the operator's data. */
const MAX_PHOTO_WIDTH = 1600;

/** Another app may read a shared copy long after the sheet has closed, so it stays until sign-out. */
const sharedCopies = (): Directory => new Directory(Paths.cache, 'shared');

/**
 * The typed client uploads only React Native's own Blobs. Expo's FormData assigns to their `name`,
 * which on React Native's File has no setter, so this is a Blob with a name of its own.
 */
async function uploadable(uri: string, name: string): Promise<File> {
  const blob = await (await fetch(uri)).blob();
  return Object.assign(blob, { name, lastModified: Date.now(), webkitRelativePath: '' });
}

export const files: Files = {
  async pickPhoto() {
    const picked = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
    if (!picked) return null;
    const editing = ImageManipulator.manipulate(picked.uri);
    if (picked.width > MAX_PHOTO_WIDTH) editing.resize({ width: MAX_PHOTO_WIDTH });
    // An iPhone's camera writes HEIC, which the server cannot read.
    const image = await editing.renderAsync();
    const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.9 });
    return uploadable(jpeg.uri, 'photo.jpg');
  },

  async pickSpreadsheet() {
    // Android's providers disagree about a CSV's type, so any filter would hide some.
    const picked = (await getDocumentAsync()).assets?.[0];
    return picked ? uploadable(picked.uri, picked.name) : null;
  },

  async save(file) {
    const copy = new StoredFile(sharedCopies(), file.name);
    copy.create({ overwrite: true, intermediates: true });
    copy.write(new Uint8Array(await new Response(file).arrayBuffer()));
    await shareAsync(copy.uri, { mimeType: file.type.split(';')[0], dialogTitle: file.name });
  },

  clear: () =>
    new Promise((resolve) => {
      const copies = sharedCopies();
      if (copies.exists) copies.delete();
      resolve();
    }),
};

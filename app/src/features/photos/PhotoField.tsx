import { MAX_PHOTO_BYTES, MAX_PHOTO_MEGABYTES, photoRefusals } from '@island-ride/core/photos';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useClient } from '../../api';
import { useText } from '../../i18n';
import { ActionButton, Field, IconButton, Inline, Stack } from '../../ui';
import { Photo, type PhotoProps } from './Photo';
import { photosText } from './text';

interface Props extends Pick<PhotoProps, 'icon' | 'ratio'> {
  value: string | undefined;
  onChange: (photoUrl: string) => void;
  error?: string;
}

/** Uploads a photo as soon as it is picked, and shows it cropped as customers will see it. */
export function PhotoField({ value = '', onChange, error, ...look }: Props): ReactNode {
  const { api, ports } = useClient();
  const text = useText(photosText);

  async function pickAndUpload(): Promise<void> {
    const file = await ports.files.pickPhoto();
    if (!file) return;
    if (file.size > MAX_PHOTO_BYTES) {
      throw photoRefusals.PHOTO_TOO_LARGE({ limit: `${MAX_PHOTO_MEGABYTES} MB` });
    }
    onChange((await api.photos.upload({ file })).photoUrl);
  }

  return (
    <Field label={text.photo} error={error}>
      <Stack gap="sm" style={value !== '' && { maxWidth: 260 * look.ratio }}>
        {value !== '' && <Photo url={value} rounded {...look} />}
        <Inline align="flex-end">
          <ActionButton
            kind="secondary"
            size="compact"
            icon={ImagePlus}
            label={value ? text.change : text.add}
            action={pickAndUpload}
            grow
          />
          {value !== '' && (
            <IconButton icon={Trash} label={text.remove} onPress={() => onChange('')} />
          )}
        </Inline>
      </Stack>
    </Field>
  );
}

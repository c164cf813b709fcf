import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, View } from 'react-native';
import { commonText, useText } from '../../i18n';
import { Button, type ButtonProps } from '../actions/Button';
import { IconButton } from '../actions/IconButton';
import { Text } from '../content/Text';
import { makeStyles, radius, space } from '../theme';
import { SheetScroll } from './SheetScroll';
import { Inline, Stack } from './Stack';

/** Open for as long as it is rendered. */
export function Dialog({
  title,
  onClose,
  children,
}: {
  title: string;
  onClose: () => void;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const text = useText(commonText);
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={styles.dialog}>
          <SheetScroll contentContainerStyle={styles.content}>
            <Inline spread>
              <Text size="title" heading={2}>
                {title}
              </Text>
              <IconButton icon={X} label={text.close} onPress={onClose} />
            </Inline>
            {children}
          </SheetScroll>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

export interface Question {
  title: string;
  message?: string;
  /** The answer that goes ahead, in words that say what it does. */
  label: string;
  kind?: ButtonProps['kind'];
}

export function ConfirmDialog({
  title,
  message,
  label,
  kind = 'alarm',
  onYes,
  onNo,
}: Question & { onYes: () => void; onNo: () => void }): ReactNode {
  const text = useText(commonText);
  return (
    <Dialog title={title} onClose={onNo}>
      {message !== undefined && <Text tone="muted">{message}</Text>}
      <Stack gap="sm">
        <Button kind={kind} label={label} onPress={onYes} />
        <Button kind="secondary" label={text.goBack} onPress={onNo} />
      </Stack>
    </Dialog>
  );
}

const useStyles = makeStyles((colors) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 460,
    maxHeight: '86%',
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
  },
  content: { padding: space.xl, gap: space.lg },
}));

import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonText, useText } from '../../i18n';
import { Button, type ButtonProps } from '../actions/Button';
import { IconButton } from '../actions/IconButton';
import { Text } from '../content/Text';
import { IsPartContext } from '../states/IsPartContext';
import { makeStyles, radius, space } from '../theme';
import { AboveAll } from './AboveAll';
import { HintedScroll } from './HintedScroll';
import { Inline, Stack } from './Stack';
import { useIsWide } from './useIsWide';

/** Open while it is rendered and its screen is in front. On a phone it is a sheet, by the thumb. */
export function Dialog({
  title,
  onClose,
  urgent,
  children,
}: {
  title: string;
  onClose: () => void;
  /** For what arrives by itself, and must show over any dialog that is open. */
  urgent?: boolean;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();
  const { top, bottom } = useSafeAreaInsets();
  const text = useText(commonText);
  if (!useIsFocused()) return null;

  const sheet = (
    <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: top + space.xl }]}>
      <View style={[styles.dialog, isWide ? styles.centred : { paddingBottom: bottom }]}>
        <HintedScroll contentContainerStyle={styles.content}>
          <Inline spread>
            <Text size="title" heading={2}>
              {title}
            </Text>
            <IconButton icon={X} label={text.close} onPress={onClose} />
          </Inline>
          <IsPartContext value>{children}</IsPartContext>
        </HintedScroll>
      </View>
    </KeyboardAvoidingView>
  );
  if (urgent && AboveAll)
    return <AboveAll unstable_accessibilityContainerViewIsModal>{sheet}</AboveAll>;
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onClose}>
      {sheet}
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
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 480,
    flexShrink: 1,
    marginTop: 'auto',
    overflow: 'hidden',
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: colors.surface,
  },
  centred: { maxHeight: '90%', marginBottom: 'auto', borderRadius: radius.lg },
  content: { padding: space.xl, gap: space.lg },
}));

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import {
  Button,
  Dialog,
  Icon,
  makeStyles,
  radius,
  space,
  Stack,
  Text,
  Touchable,
} from '../../../ui';
import { type RideDraft, useDrafts } from './draft';

interface Props {
  words: Record<'label' | 'none' | 'title' | 'clear', string>;
  /** What was chosen, in words. Unset while the usual answer stands. */
  value: string | undefined;
  /** The change that brings the usual answer back. */
  cleared: Partial<RideDraft>;
  children: (apply: (changes: Partial<RideDraft>) => void) => ReactNode;
}

/** A tile that shows one choice about the ride, and opens the form that changes it. */
export function Option({ words, value, cleared, children }: Props): ReactNode {
  const styles = useStyles();
  const drafts = useDrafts();
  const [isOpen, setOpen] = useState(false);
  const isChosen = value !== undefined;

  function apply(changes: Partial<RideDraft>): void {
    drafts.change(changes);
    setOpen(false);
  }

  return (
    <>
      <Touchable
        label={`${words.label}: ${value ?? words.none}`}
        onPress={() => setOpen(true)}
        style={[styles.tile, isChosen && styles.chosen]}
      >
        <Stack gap="none" style={styles.words}>
          <Text size="caption" tone="muted">
            {words.label}
          </Text>
          <Text size="small" tone={isChosen ? 'primary' : 'text'} bold>
            {value ?? words.none}
          </Text>
        </Stack>
        <Icon glyph={ChevronDown} tone="muted" size={18} />
      </Touchable>
      {isOpen && (
        <Dialog title={words.title} onClose={() => setOpen(false)}>
          {children(apply)}
          {isChosen && (
            <Button kind="secondary" label={words.clear} onPress={() => apply(cleared)} />
          )}
        </Dialog>
      )}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    paddingLeft: space.md,
    paddingRight: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
    backgroundColor: colors.mutedSoft,
  },
  chosen: { backgroundColor: colors.primarySoft },
  words: { flexGrow: 1, flexShrink: 1 },
}));

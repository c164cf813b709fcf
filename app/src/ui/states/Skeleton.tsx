import type { ReactNode } from 'react';
import { View } from 'react-native';
import { commonText, useText } from '../../i18n';
import { Stack } from '../layout/Stack';
import { makeStyles, radius, space } from '../theme';

const TWO_LINES = 76;
/** Anything this tall leads with a picture. */
const WITH_PICTURE = 200;

/** The outline of what is on its way: cards with lines of text, or pictures with their captions. */
export function Skeleton({
  rows = 4,
  height = TWO_LINES,
}: {
  rows?: number;
  height?: number;
}): ReactNode {
  const styles = useStyles();
  const text = useText(commonText);
  const hasPicture = height >= WITH_PICTURE;
  return (
    <Stack gap={hasPicture ? 'xl' : 'md'} accessible role="progressbar" aria-label={text.loading}>
      {Array.from({ length: rows }, (_, index) => (
        <Stack
          key={index}
          gap="md"
          style={[!hasPicture && styles.card, { height, opacity: 1 - index / (rows + 1) }]}
        >
          {hasPicture && <View style={styles.picture} />}
          <View style={[styles.line, { width: '65%' }]} />
          {!hasPicture && height > 1.5 * TWO_LINES && <View style={styles.line} />}
          {height >= TWO_LINES && <View style={[styles.line, { width: '40%' }]} />}
        </Stack>
      ))}
    </Stack>
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  picture: { flex: 1, borderRadius: radius.md, backgroundColor: colors.divider },
  line: { height: 14, borderRadius: radius.round, backgroundColor: colors.divider },
}));

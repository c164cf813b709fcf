import { type ReactNode, use } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { scaleToFit } from '../content/scaleToFit';
import { Text } from '../content/Text';
import { useIsLargeText } from '../content/useIsLargeText';
import { useFontScale } from '../display';
import { height, makeStyles, space, typeScale } from '../theme';
import {
  BackButton,
  Banners,
  Page,
  TabActionsContext,
  useHasBack,
  useScreenInsets,
} from './chrome';
import { HintedScroll } from './HintedScroll';
import { Inline } from './Stack';
import { useIsWide } from './useIsWide';

interface Props {
  title: string;
  /** Icon buttons beside the title. */
  actions?: ReactNode;
  /** The main action, pinned at the bottom. */
  footer?: ReactNode;
  /** Off where the content is a list, which scrolls by itself. */
  scroll?: boolean;
  /** For grids and tables, which use a laptop's whole width. */
  wide?: boolean;
  children: ReactNode;
}

/** Whether a title needs more than one line beside that many buttons. */
function useIsTooLong(title: string, buttons: number): boolean {
  const room = useWindowDimensions().width - 2 * space.lg - buttons * (height.touch + space.md);
  return useFontScale() > scaleToFit(title, typeScale.title.fontSize, room);
}

export function Screen({
  title,
  actions,
  footer,
  scroll = true,
  wide,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useScreenInsets();
  const isLaptop = useIsWide();
  const column = [styles.column, wide && styles.wide];
  const hasBack = useHasBack();
  // Large text would leave little room under a pinned title and banners, so they scroll away.
  const isLargeText = useIsLargeText();
  const isTitleBelow = useIsTooLong(title, actions ? 3 : 1) && isLargeText && hasBack;
  const scrollsAway = isLargeText && scroll;

  const heading = (
    <Text
      size="title"
      heading={1}
      style={!isTitleBelow && (isLargeText ? styles.whole : styles.fill)}
    >
      {title}
    </Text>
  );
  const lead = (
    <>
      {isTitleBelow && heading}
      <Banners />
    </>
  );
  return (
    <Page title={title} style={{ paddingTop: top, paddingBottom: footer ? 0 : bottom }}>
      <View style={[column, styles.header]}>
        <Inline gap="md" style={styles.titleRow}>
          <BackButton />
          {!isTitleBelow && heading}
          <Inline style={styles.end}>
            {actions}
            {use(TabActionsContext)}
          </Inline>
        </Inline>
        {!scrollsAway && lead}
      </View>
      {scroll ? (
        <HintedScroll
          tabIndex={0}
          ground="background"
          contentContainerStyle={[column, styles.content]}
        >
          {scrollsAway && lead}
          {children}
        </HintedScroll>
      ) : (
        <View style={[column, styles.fill]}>{children}</View>
      )}
      {footer && (
        <View style={[styles.footer, { paddingBottom: bottom }]}>
          <View style={column}>
            <View style={[styles.actions, wide && isLaptop && styles.corner]}>{footer}</View>
          </View>
        </View>
      )}
    </Page>
  );
}

const useStyles = makeStyles((colors) => ({
  column: { width: '100%', maxWidth: 680, alignSelf: 'center', paddingHorizontal: space.lg },
  wide: { maxWidth: 1200 },
  header: { paddingVertical: space.md, gap: space.sm },
  titleRow: { minHeight: height.touch, flexWrap: 'wrap-reverse' },
  whole: { flexGrow: 1 },
  end: { marginLeft: 'auto' },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: space.xl, paddingTop: space.xs, paddingBottom: space.xl },
  footer: { borderTopWidth: 1, borderColor: colors.divider, backgroundColor: colors.surface },
  actions: { paddingVertical: space.md, gap: space.sm },
  corner: { alignSelf: 'flex-end', width: '42%' },
}));

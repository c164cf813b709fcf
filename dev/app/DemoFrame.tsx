import { makeStyles } from '@island-ride/app/src/ui';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Demo } from './demo';
import { DemoBar } from './DemoBar';
import { DemoPanel } from './DemoPanel';

const PANEL_WIDTH = 360;
/** The panel opens beside the app only where that leaves room for the app's wide layout. */
const SIDE_BY_SIDE_FROM = 800 + PANEL_WIDTH;

/** The bar and its panel take room from the app, and so never cover any of it. */
export const DemoFrame = observer(function DemoFrame({
  demo,
  children,
}: {
  demo: Demo;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const [isOpen, setOpen] = useState(false);
  const isBeside = useWindowDimensions().width >= SIDE_BY_SIDE_FROM;
  const { run } = demo.state;
  return (
    <SafeAreaProvider style={styles.frame}>
      <DemoBar demo={demo} isOpen={isOpen} onToggle={() => setOpen(!isOpen)} />
      <View style={[styles.rest, isBeside && styles.sideBySide]}>
        {isOpen && (
          <View style={[styles.panel, isBeside ? styles.beside : styles.above]}>
            <DemoPanel demo={demo} onDone={() => setOpen(isBeside)} />
          </View>
        )}
        <View key={run} style={styles.rest}>
          {run !== null && children}
        </View>
      </View>
    </SafeAreaProvider>
  );
});

const useStyles = makeStyles((colors) => ({
  frame: { backgroundColor: colors.background },
  rest: { flex: 1, overflow: 'hidden' },
  sideBySide: { flexDirection: 'row-reverse' },
  panel: { backgroundColor: colors.surface, borderColor: colors.inputBorder },
  beside: { width: PANEL_WIDTH, borderLeftWidth: 1 },
  above: { height: '55%', borderBottomWidth: 1 },
}));

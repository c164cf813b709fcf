import {
  Banner,
  Button,
  Chip,
  Inline,
  Row,
  Section,
  space,
  Text,
  Toggle,
} from '@island-ride/app/src/ui';
import Bell from 'lucide-react-native/icons/bell';
import Navigation from 'lucide-react-native/icons/navigation';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Demo } from './demo';
import { spotAt, SPOTS } from './spots';

const ACCOUNTS = [
  { role: 'rider', label: 'Rider' },
  { role: 'driver', label: 'Driver' },
  { role: 'operator', label: 'Operator' },
] as const;

interface Props {
  demo: Demo;
  /** Called after an action whose result shows in the app. */
  onDone: () => void;
}

export const DemoPanel = observer(function DemoPanel({ demo, onDone }: Props): ReactNode {
  const [problem, setProblem] = useState<string>();
  const { switches } = demo.state;

  async function attempt(action: () => unknown, then?: () => void): Promise<void> {
    setProblem(undefined);
    try {
      await action();
      then?.();
    } catch (error) {
      setProblem((error as Error).message);
    }
  }
  const inApp = (action: () => unknown) => (): void => void attempt(action, onDone);

  return (
    <View role="region" aria-label="Demo controls" style={styles.panel}>
      {problem !== undefined && (
        <View style={styles.problem}>
          <Banner tone="warning" icon={TriangleAlert} message={problem} />
        </View>
      )}
      <ScrollView contentContainerStyle={styles.sections}>
        <Section title="Sign in as">
          <Inline wrap>
            {ACCOUNTS.map(({ role, label }) => (
              <Button
                key={role}
                kind="secondary"
                size="compact"
                grow
                label={label}
                onPress={inApp(() => demo.signInAs(role))}
              />
            ))}
            <Button
              kind="secondary"
              size="compact"
              grow
              label="Cruise visitor"
              onPress={inApp(() => demo.signInFromShip())}
            />
          </Inline>
          <Text size="caption" tone="muted">
            Each browser tab has its own session. Open another to be rider and driver at once.
          </Text>
        </Section>

        <Section title="Simulated GPS">
          <Inline wrap role="radiogroup" aria-label="Simulated GPS">
            {SPOTS.map((spot) => (
              <Chip
                key={spot.name}
                role="radio"
                grow
                label={spot.name}
                checked={spot === spotAt(demo.gps.point)}
                onPress={inApp(() => demo.moveTo(spot.point))}
              />
            ))}
          </Inline>
          <Button
            kind="secondary"
            size="compact"
            icon={Navigation}
            label="Drive to the next stop"
            onPress={inApp(() => demo.driveToNextStop())}
          />
        </Section>

        <Section title="For every tab">
          {switches ? (
            <>
              <Toggle
                label="Simulated drivers"
                hint="They finish any ride in about two minutes"
                value={switches.simulatedDrivers}
                onChange={(on) => void attempt(() => demo.setSwitches({ simulatedDrivers: on }))}
              />
              <Toggle
                label="Sample tariff"
                hint="Made-up zone fares, in place of any that you entered"
                value={switches.sampleTariff}
                onChange={(on) => void attempt(() => demo.setSwitches({ sampleTariff: on }))}
              />
            </>
          ) : (
            <Text size="small" tone="muted">
              Waiting for the development server
            </Text>
          )}
        </Section>

        <Section title="Pushes to this tab">
          {demo.tray.pushes.map((push, index) => (
            <Row
              key={index}
              icon={Bell}
              title={push.title}
              detail={push.body}
              onPress={inApp(() => demo.tray.tap(push))}
            />
          ))}
          {demo.tray.pushes.length === 0 && (
            <Text size="small" tone="muted">
              None now. Book a ride to get some.
            </Text>
          )}
        </Section>
      </ScrollView>
    </View>
  );
});

const styles = StyleSheet.create({
  panel: { flex: 1 },
  problem: { padding: space.sm },
  sections: { padding: space.lg, gap: space.xl },
});

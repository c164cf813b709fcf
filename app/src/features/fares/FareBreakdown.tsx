import {
  type FareBasis,
  type FareLine,
  fareTotal,
  wordFareBasis,
  wordFareLine,
} from '@island-ride/core/fares';
import Calculator from 'lucide-react-native/icons/calculator';
import Lock from 'lucide-react-native/icons/lock';
import Route from 'lucide-react-native/icons/route';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { commonText, useLanguage, useText } from '../../i18n';
import { Fact, makeStyles, Price, space, Stack, Status, type StatusLook, Text } from '../../ui';

const LOOKS: Record<FareBasis, StatusLook> = {
  tracked: { icon: Route, tone: 'muted' },
  capped: { icon: ShieldCheck, tone: 'primary' },
  estimated: { icon: Calculator, tone: 'muted' },
  fixed: { icon: Lock, tone: 'primary' },
};

interface Props {
  lines: readonly FareLine[];
  /** A finished ride's. A quote has none, but its lines show when it is fixed. */
  basis?: FareBasis | null;
}

/** A fare line by line, with its total and how it was arrived at. */
export function FareBreakdown({ lines, basis }: Props): ReactNode {
  const styles = useStyles();
  const language = useLanguage();
  const common = useText(commonText);
  const shownBasis = lines.some((line) => line.kind === 'zones') ? 'fixed' : basis;
  return (
    <Stack gap="sm">
      {lines.map((line) => (
        <Fact key={line.kind} label={wordFareLine(line, language)}>
          <Price amount={line.amount} size="small" />
        </Fact>
      ))}
      <View style={styles.total}>
        <Fact label={common.total} strong>
          <Price amount={fareTotal(lines)} bold />
        </Fact>
      </View>
      {shownBasis && <Basis basis={shownBasis} />}
    </Stack>
  );
}

function Basis({ basis }: { basis: FareBasis }): ReactNode {
  const { label, explanation } = wordFareBasis(basis, useLanguage());
  return (
    <Stack gap="xs">
      <Status label={label} {...LOOKS[basis]} />
      <Text size="caption" tone="muted">
        {explanation}
      </Text>
    </Stack>
  );
}

const useStyles = makeStyles((colors) => ({
  total: { paddingTop: space.sm, borderTopWidth: 1, borderColor: colors.divider },
}));

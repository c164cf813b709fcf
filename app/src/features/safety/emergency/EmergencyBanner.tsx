import { useRoute } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { useUser } from '../../../api';
import { useText } from '../../../i18n';
import { useNavigator } from '../../../navigation';
import { Icon, makeStyles, radius, space, Stack, Text, Touchable } from '../../../ui';
import { emergencyText } from './text';
import { useOpenEmergencies } from './useOpenEmergencies';

function OpenEmergencies(): ReactNode {
  const styles = useStyles();
  const text = useText(emergencyText);
  const navigator = useNavigator();
  const open = useOpenEmergencies().data?.items ?? [];
  if (open.length === 0) return null;

  const title = text.banner(open.length);
  const names = open.slice(0, 3).map((each) => each[each.raisedBy]?.fullName ?? each.reference);
  const detail = text.needsHelp(names.join(', '));
  return (
    <Touchable
      label={`${title}, ${detail}`}
      onPress={() => navigator.navigate('ConsoleEmergencies')}
      style={styles.bar}
    >
      <Icon glyph={Siren} tone="onPrimary" size={32} />
      <Stack gap="none" grow aria-live="assertive">
        <Text size="title" tone="onPrimary">
          {title}
        </Text>
        <Text size="small" tone="onPrimary">
          {detail}
        </Text>
      </Stack>
      <Icon glyph={ChevronRight} tone="onPrimary" />
    </Touchable>
  );
}

/** Heads each of an operator's screens until every emergency has been dealt with. */
export function EmergencyBanner(): ReactNode {
  const isThere = useRoute().name === 'ConsoleEmergencies';
  return useUser()?.role === 'operator' && !isThere && <OpenEmergencies />;
}

const useStyles = makeStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.danger,
  },
}));

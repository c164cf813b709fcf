import Flag from 'lucide-react-native/icons/flag';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { useText } from '../../../i18n';
import { useNavigator } from '../../../navigation';
import { Row } from '../../../ui';
import { consoleText } from './text';

export function SafetyMenu(): ReactNode {
  const { emergencies, reports } = useText(consoleText);
  const navigator = useNavigator();
  return (
    <>
      <Row icon={Siren} {...emergencies} onPress={() => navigator.navigate('ConsoleEmergencies')} />
      <Row icon={Flag} {...reports} onPress={() => navigator.navigate('ConsoleReports')} />
    </>
  );
}

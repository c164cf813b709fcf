import type { ReactNode } from 'react';
import { useText } from '../../i18n';
import { useNavigator } from '../../navigation';
import { Button } from '../../ui';
import { storeText } from './text';

export function useBrowse(): () => void {
  const navigator = useNavigator();
  return () => navigator.navigate('Tabs', { screen: 'Store' }, { pop: true });
}

export function BrowseButton(): ReactNode {
  return <Button label={useText(storeText).browse} onPress={useBrowse()} />;
}

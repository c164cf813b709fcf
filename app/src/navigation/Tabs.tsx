import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useUser } from '../api';
import { ProfileButton } from '../features/accounts';
import { NotificationsButton } from '../features/notifications';
import { TabActionsContext, useIsWide } from '../ui';
import type { Tab, TabName } from './feature';
import { firstTab, TABS } from './features';
import { Gate } from './Gate';
import { TabBar } from './TabBar';

const { Navigator, Screen } = createBottomTabNavigator<Record<TabName, undefined>>();

const TAB_ACTIONS = (
  <>
    <NotificationsButton />
    <ProfileButton />
  </>
);

function TabPage({ tab }: { tab: Tab }): ReactNode {
  // A browser's Tab key would otherwise reach the controls of the pages behind this one.
  const display = useIsFocused() ? 'flex' : 'none';
  return (
    <View style={{ flex: 1, display: Platform.OS === 'web' ? display : 'flex' }}>
      <Gate audience={tab.audience}>
        <tab.component />
      </Gate>
    </View>
  );
}

export function Tabs(): ReactNode {
  const isWide = useIsWide();
  const first = firstTab(useUser());
  return (
    <TabActionsContext value={TAB_ACTIONS}>
      <Navigator
        initialRouteName={first}
        backBehavior="history"
        screenOptions={{ headerShown: false }}
        tabBar={({ state, navigation }) =>
          !isWide && (
            <TabBar
              current={state.routeNames[state.index]}
              onOpen={(name) => navigation.navigate(name)}
            />
          )
        }
      >
        {TABS.map((tab) => (
          <Screen key={tab.name} name={tab.name}>
            {() => <TabPage tab={tab} />}
          </Screen>
        ))}
      </Navigator>
    </TabActionsContext>
  );
}

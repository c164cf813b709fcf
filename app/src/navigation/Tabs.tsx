import type { ReactNode } from 'react';
import { useUser } from '../api';
import { ProfileButton } from '../features/accounts';
import { NotificationsButton } from '../features/notifications';
import { TabActionsContext, useIsWide } from '../ui';
import type { TabName } from './feature';
import { firstTab, TABS } from './features';
import { Gate } from './Gate';
import { createTabs } from './navigators';
import { TabBar } from './TabBar';

const { Navigator, Screen } = createTabs<Record<TabName, undefined>>();

const TAB_ACTIONS = (
  <>
    <NotificationsButton />
    <ProfileButton />
  </>
);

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
          <Screen
            key={tab.name}
            name={tab.name}
            component={tab.component}
            layout={({ children }) => <Gate audience={tab.audience}>{children}</Gate>}
          />
        ))}
      </Navigator>
    </TabActionsContext>
  );
}

import { hasProfile } from '@island-ride/core/accounts';
import {
  DefaultTheme,
  getFocusedRouteNameFromRoute,
  getStateFromPath,
  type LinkingOptions,
  NavigationContainer,
  type NavigationState,
  StackActions,
} from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { type ComponentType, type ReactNode, useEffect, useMemo, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Platform, View } from 'react-native';
import { useClient, useUser } from '../api';
import { ClosureBanner } from '../features/closures';
import { OfflineBanner } from '../features/office';
import { EmergencyBanner } from '../features/safety';
import { useLanguage } from '../i18n';
import { BannersContext, useColors, useIsWide } from '../ui';
import type { ScreenParams } from './feature';
import { FEATURES, firstTab, SCREENS, TABS } from './features';
import { Gate } from './Gate';
import { createStack } from './navigators';
import { FeaturesContext } from './slots';
import { TabBar } from './TabBar';
import { Tabs } from './Tabs';
import { useNavigator } from './useNavigator';

const { Navigator, Screen } = createStack();

const BANNERS = (
  <>
    <EmergencyBanner />
    <OfflineBanner />
    <ClosureBanner />
  </>
);

const stateFromLink: typeof getStateFromPath = (path, config) => {
  // A secret parameter follows a link's `#`, which only a phone hands to the navigator.
  const state = getStateFromPath(path.replace(/(\?.*)?#/, '?'), config);
  const opened = state?.routes[1];
  const screen = SCREENS.find(({ name }) => name === opened?.name);
  const name = screen?.audience === 'operator' ? 'Console' : screen?.over;
  if (!opened || !name) return state;
  return { ...state, routes: [{ name: 'Tabs', state: { routes: [{ name }] } }, opened] };
};

function linksFor(serverUrl: string): LinkingOptions<ScreenParams> {
  return {
    prefixes: ['islandride://', serverUrl],
    getStateFromPath: stateFromLink,
    config: {
      path: 'app',
      initialRouteName: 'Tabs',
      screens: {
        Tabs: { screens: Object.fromEntries(TABS.map(({ name, path }) => [name, path])) },
        ...Object.fromEntries(SCREENS.map(({ name, path }) => [name, path])),
      },
    },
  };
}

/** On a wide screen the tabs become a rail that stays beside every screen. */
const Frame = observer(function Frame({
  state,
  children,
}: {
  state: NavigationState;
  children: ReactNode;
}): ReactNode {
  const { user, isLookingAround } = useClient().session;
  const navigator = useNavigator();
  const hasRail = useIsWide() && (isLookingAround || (user !== null && hasProfile(user)));
  const [tabs] = state.routes;
  return (
    <View style={{ flex: 1, flexDirection: 'row' }}>
      {hasRail && (
        <TabBar
          isRail
          current={(tabs && getFocusedRouteNameFromRoute(tabs)) ?? firstTab(user)}
          onOpen={(screen) => navigator.dispatch(StackActions.popTo('Tabs', { screen }))}
        />
      )}
      <View style={{ flex: 1 }}>{children}</View>
    </View>
  );
});

function Watchers(): ReactNode {
  const user = useUser();
  if (!user || !hasProfile(user)) return null;
  // A watcher lies outside every screen, so its crash would otherwise blank the whole app.
  return FEATURES.map(
    ({ Watcher }, index) =>
      Watcher && (
        <ErrorBoundary key={index} fallback={null}>
          <Watcher />
        </ErrorBoundary>
      ),
  );
}

/** After a sign-out `opensLink` is off, so the next person does not land on the last one's page. */
export function RootNavigator({ opensLink }: { opensLink: boolean }): ReactNode {
  const { serverUrl } = useClient().ports;
  const { background } = useColors();
  const [isReady, setReady] = useState(false);
  const linking = useMemo(() => linksFor(serverUrl), [serverUrl]);
  const language = useLanguage();
  useEffect(() => {
    // A screen reader picks its voice by this.
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);
  return (
    <FeaturesContext value={FEATURES}>
      <BannersContext value={BANNERS}>
        <NavigationContainer
          linking={linking}
          initialState={opensLink ? undefined : { routes: [{ name: 'Tabs' }] }}
          theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
          documentTitle={{
            formatter: (options) => [options?.title, 'Island Ride'].filter(Boolean).join(' · '),
          }}
          onReady={() => setReady(true)}
        >
          <Navigator
            screenOptions={{ headerShown: false }}
            layout={(props) => <Frame {...props} />}
          >
            {[{ name: 'Tabs', component: Tabs, audience: 'visitor' as const }, ...SCREENS].map(
              (screen) => (
                <Screen
                  key={screen.name}
                  name={screen.name}
                  component={screen.component as ComponentType}
                  layout={({ children }) => <Gate audience={screen.audience}>{children}</Gate>}
                />
              ),
            )}
          </Navigator>
          {isReady && <Watchers />}
        </NavigationContainer>
      </BannersContext>
    </FeaturesContext>
  );
}

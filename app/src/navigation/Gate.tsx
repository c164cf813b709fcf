import { hasProfile } from '@island-ride/core/accounts';
import { useIsFocused } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { observer } from 'mobx-react-lite';
import { type ReactNode, Suspense, use } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useClient } from '../api';
import { ProfileSetupScreen, SignInScreen } from '../features/accounts';
import { commonText, useText } from '../i18n';
import { Button, EmptyState, Screen, Skeleton, TabActionsContext } from '../ui';
import { type Audience, forgetFailedLoads } from './feature';
import { navigationText } from './text';
import { useNavigator } from './useNavigator';

function Crashed({ resetErrorBoundary }: FallbackProps): ReactNode {
  const text = useText(navigationText);
  const common = useText(commonText);
  const navigator = useNavigator();
  return (
    <Screen
      title={text.crashed}
      footer={
        <Button
          label={text.goHome}
          onPress={() => navigator.reset({ routes: [{ name: 'Tabs' }] })}
        />
      }
    >
      <EmptyState icon={TriangleAlert} title={text.crashedHint}>
        <Button kind="secondary" label={common.tryAgain} onPress={resetErrorBoundary} />
      </EmptyState>
    </Screen>
  );
}

/** Stands before every screen. Sign in shows in its place, so a link survives signing in. */
export const Gate = observer(function Gate({
  audience,
  children,
}: {
  audience: Audience;
  children: ReactNode;
}): ReactNode {
  const { user, isLookingAround } = useClient().session;
  const isFocused = useIsFocused();
  const isTab = use(TabActionsContext) !== null;
  const text = useText(navigationText);
  const common = useText(commonText);

  if (audience !== 'public' && !(audience === 'visitor' && isLookingAround)) {
    if (!user || !hasProfile(user)) {
      // In a tab it is still that tab's page, but without buttons that would only lead back to it.
      return (
        <TabActionsContext value={isTab ? <></> : null}>
          {isFocused && (user ? <ProfileSetupScreen user={user} /> : <SignInScreen />)}
        </TabActionsContext>
      );
    }
    if (audience === 'operator' && user.role !== 'operator') {
      return (
        <Screen title={common.couldNotLoad}>
          <EmptyState icon={Lock} title={text.operatorsOnly} />
        </Screen>
      );
    }
  }
  const loading = (
    <Screen title={common.loading}>
      <Skeleton />
    </Screen>
  );
  return (
    <ErrorBoundary FallbackComponent={Crashed} onError={forgetFailedLoads}>
      <Suspense fallback={loading}>{children}</Suspense>
    </ErrorBoundary>
  );
});

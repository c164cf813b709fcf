import { hasProfile } from '@island-ride/core/accounts';
import {
  CommonActions,
  type NavigationAction,
  NavigationRouteContext,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { use, useMemo } from 'react';
import { useUser } from '../api';
import type { ScreenParams } from './feature';

type Navigation = NativeStackNavigationProp<ScreenParams>;
/** Its methods alone: the library types this plain object as an instance of a class. */
type Navigator = Pick<Navigation, keyof Navigation>;

/**
 * An answer can come after its screen has been left or covered. So `replace` and `goBack` act on
 * the screen that calls them, if it is still open, and not on whichever is in front.
 */
export function useNavigator(): Navigator {
  const navigation: Navigator = useNavigation<Navigation>();
  const ownKey = use(NavigationRouteContext)?.key;
  return useMemo(() => {
    function onOwnScreen(action: NavigationAction): void {
      const { key: target, routes } = navigation.getState();
      if (routes.some(({ key }) => key === ownKey)) navigation.dispatch({ ...action, target });
    }
    return {
      ...navigation,
      replace: (...[name, params]) => onOwnScreen(StackActions.replace(name, params)),
      goBack: () => onOwnScreen(CommonActions.goBack()),
    };
  }, [navigation, ownKey]);
}

/**
 * For a visitor who is looking around: a function that opens Sign in over this screen, which is
 * as they left it afterwards. Null for someone who has an account.
 */
export function useRequireAccount(): (() => void) | null {
  const navigator = useNavigator();
  const user = useUser();
  return user && hasProfile(user) ? null : () => navigator.navigate('SignIn');
}

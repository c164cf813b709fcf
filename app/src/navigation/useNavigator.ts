import { hasProfile } from '@island-ride/core/accounts';
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useUser } from '../api';
import type { ScreenParams } from './feature';

export function useNavigator(): NativeStackNavigationProp<ScreenParams> {
  return useNavigation<NativeStackNavigationProp<ScreenParams>>();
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

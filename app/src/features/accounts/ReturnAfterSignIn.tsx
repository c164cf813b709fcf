import { useEffect } from 'react';
import { useNavigator } from '../../navigation';

/** The gate shows Sign in in this screen's place. Once through it, there is only the way back. */
export function ReturnAfterSignIn(): null {
  const navigator = useNavigator();
  useEffect(() => navigator.goBack(), [navigator]);
  return null;
}

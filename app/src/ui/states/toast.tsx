import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';
import { height, typeScale } from '../theme';

export { toast } from 'sonner-native';

export function ToastHost({ children }: { children: ReactNode }): ReactNode {
  const belowHeader = useSafeAreaInsets().top + height.header;
  return (
    <GestureHandlerRootView>
      {children}
      <Toaster theme="system" offset={belowHeader} toastOptions={{ titleStyle: typeScale.small }} />
    </GestureHandlerRootView>
  );
}

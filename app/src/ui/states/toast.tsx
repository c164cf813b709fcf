import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Toaster } from 'sonner-native';
import { typeScale } from '../theme';

export { toast } from 'sonner-native';

export function ToastHost({ children }: { children: ReactNode }): ReactNode {
  return (
    <GestureHandlerRootView>
      {children}
      <Toaster theme="system" toastOptions={{ titleStyle: typeScale.small }} />
    </GestureHandlerRootView>
  );
}

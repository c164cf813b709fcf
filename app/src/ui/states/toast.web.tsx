import type { ReactNode } from 'react';
import { Toaster } from 'sonner';
import { radius, typeScale, useColors } from '../theme';

export { toast } from 'sonner';

/** sonner-native would bring the gesture and animation libraries into the first download. */
export function ToastHost({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors();
  const style = {
    background: colors.text,
    color: colors.background,
    border: 'none',
    borderRadius: radius.sm,
    fontSize: typeScale.small.fontSize,
    pointerEvents: 'none' as const,
  };
  return (
    <>
      {children}
      <Toaster position="top-center" toastOptions={{ style }} />
    </>
  );
}

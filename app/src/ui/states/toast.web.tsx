import type { ReactNode } from 'react';
import { Toaster } from 'sonner';
import { useEnlargement } from '../display';
import { height, radius, typeScale, useColors, WEB_FONT } from '../theme';

export { toast } from 'sonner';

const BELOW_HEADER = { top: height.header };

/** sonner-native would bring the gesture and animation libraries into the first download. */
export function ToastHost({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors();
  const style = {
    background: colors.text,
    color: colors.background,
    border: 'none',
    borderRadius: radius.sm,
    fontFamily: WEB_FONT,
    fontSize: typeScale.small.fontSize * useEnlargement(),
    pointerEvents: 'none' as const,
  };
  return (
    <>
      {children}
      <Toaster
        position="top-center"
        offset={BELOW_HEADER}
        mobileOffset={BELOW_HEADER}
        toastOptions={{ style }}
      />
    </>
  );
}

import type { ReactNode } from 'react';
import { useText } from '../../../../i18n';
import { Screen, Stack, useIsWide } from '../../../../ui';
import { PushBanner } from '../../../notifications';
import { AttentionList } from './AttentionList';
import { Menu } from './Menu';
import { homeText } from './text';

const PANEL_WIDTH = 375;

export function ConsoleScreen(): ReactNode {
  const isWide = useIsWide();
  return (
    <Screen title={useText(homeText).console} wide>
      <Stack gap="xl" style={isWide && { flexDirection: 'row' }}>
        <Stack style={isWide && { width: PANEL_WIDTH }}>
          <AttentionList />
          <PushBanner />
        </Stack>
        <Stack grow={isWide}>
          <Menu />
        </Stack>
      </Stack>
    </Screen>
  );
}

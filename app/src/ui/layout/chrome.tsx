import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { createContext, type ReactNode, use, useEffect } from 'react';
import { KeyboardAvoidingView, type StyleProp, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonText, useText } from '../../i18n';
import { IconButton } from '../actions/IconButton';
import { useColors } from '../theme';

/** What the navigator wants on every screen: the offline and storm banners. */
export const BannersContext = createContext<ReactNode>(null);

/** The buttons at the top of every tab. Null on a screen that lies over the tabs. */
export const TabActionsContext = createContext<ReactNode>(null);

export function Banners(): ReactNode {
  const banners = use(BannersContext);
  return useIsFocused() && banners;
}

export function useHasBack(): boolean {
  const isTab = use(TabActionsContext) !== null;
  return useRoute().name !== 'Tabs' && !isTab;
}

export function BackButton(): ReactNode {
  const navigation = useNavigation();
  const text = useText(commonText);
  return (
    useHasBack() && (
      <IconButton icon={ArrowLeft} label={text.back} onPress={() => navigation.goBack()} />
    )
  );
}

/** The tab bar already keeps clear of the home indicator. */
export function useScreenInsets(): { top: number; bottom: number } {
  const { top, bottom } = useSafeAreaInsets();
  return { top, bottom: use(TabActionsContext) ? 0 : bottom };
}

/** The outermost view of a screen. It names the browser's tab, and makes room for the keyboard. */
export function Page({
  title,
  style,
  children,
}: {
  title: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}): ReactNode {
  const navigation = useNavigation();
  const backgroundColor = useColors().background;
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor }}>
      <View role="main" style={[{ flex: 1 }, style]}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

import { Platform, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, MAX_CONTENT_WIDTH, SPACING } from '@/constants/theme';

/** A `pushed` screen has a native header. A `tab` and a `sheet` draw their own title. */
export type ScreenKind = 'tab' | 'pushed' | 'sheet';

/**
 * Returns the space that system bars cover on a screen. On iOS a tab's safe area includes the tab bar,
 * and a sheet starts below the status bar. On Android a tab ends above the tab bar.
 */
export function useScreenInsets(kind: ScreenKind): { top: number; bottom: number } {
  const { top, bottom } = useSafeAreaInsets();
  return {
    top: kind === 'tab' ? top : 0,
    bottom: kind === 'tab' && Platform.OS === 'android' ? 0 : bottom,
  };
}

type ScreenScrollProps = Pick<
  ScrollViewProps,
  | 'automaticallyAdjustKeyboardInsets'
  | 'contentContainerStyle'
  | 'keyboardDismissMode'
  | 'keyboardShouldPersistTaps'
  | 'nestedScrollEnabled'
>;

/** Returns the padding and keyboard props of a screen's ScrollView or list. */
export function useScreenScrollProps(kind: ScreenKind): ScreenScrollProps {
  const insets = useScreenInsets(kind);
  return {
    automaticallyAdjustKeyboardInsets: true,
    keyboardDismissMode: 'interactive',
    keyboardShouldPersistTaps: 'handled',
    // An Android sheet takes over a downward drag only once its content is at the top.
    nestedScrollEnabled: true,
    contentContainerStyle: {
      alignSelf: 'center',
      maxWidth: MAX_CONTENT_WIDTH,
      paddingBottom: insets.bottom + SPACING.xl,
      paddingHorizontal: GUTTER,
      paddingTop: kind === 'sheet' ? SPACING.xl : SPACING.md,
      width: '100%',
    },
  };
}

import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, type ReactElement, type ReactNode} from 'react';
import {ScrollView, View, type StyleProp, type ViewStyle} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStylesHook} from '../theme/ThemeProvider';
import {MAX_CONTENT_WIDTH, SPACING} from '../theme/tokens';

/** How far the tab bar's Import button rises above the bar. */
export const IMPORT_BUTTON_OVERHANG = 20;

/** The space that content must leave for the home indicator or for the raised Import button. */
function useBottomPadding(): number {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return hasTabBar ? IMPORT_BUTTON_OVERHANG + SPACING.small : insets.bottom + SPACING.margin;
}

/** The `contentContainerStyle` for a screen's own FlatList: the centred column, without gaps. */
export function useScreenContentStyle(): StyleProp<ViewStyle> {
  const styles = useStyles();
  return [styles.column, styles.content, {paddingBottom: useBottomPadding()}];
}

interface ScreenProps {
  /** A `TabHeader` or `StackHeader`. It stays in place while the content scrolls. */
  header?: ReactNode;
  /** Buttons that stay at the bottom. */
  footer?: ReactNode;
  /** A `ScreenScrollView`, a FlatList, or a state that fills the screen. */
  children: ReactNode;
}

export function Screen({header, footer, children}: ScreenProps): ReactElement {
  const styles = useStyles();
  const {top, left, right} = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  return (
    <View style={[styles.screen, {paddingTop: top, paddingLeft: left, paddingRight: right}]}>
      {header && <View style={styles.column}>{header}</View>}
      <View style={styles.body}>{children}</View>
      {footer && <View style={[styles.column, styles.footer, {paddingBottom}]}>{footer}</View>}
    </View>
  );
}

/** A scrolling column of cards. */
export function ScreenScrollView({children}: {children: ReactNode}): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[useScreenContentStyle(), styles.cards]}>
      {children}
    </ScrollView>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  body: {flex: 1},
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: SPACING.margin,
  },
  content: {flexGrow: 1},
  cards: {gap: SPACING.gap},
  footer: {paddingTop: SPACING.gap, gap: SPACING.small},
}));

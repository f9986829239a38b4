import {Portal, PortalProvider} from '@gorhom/portal';
import {useIsFocused} from '@react-navigation/native';
import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import {BackHandler, Platform, StyleSheet, View} from 'react-native';
import Animated, {FadeIn, FadeOut} from 'react-native-reanimated';

const FADE_MILLISECONDS = 150;

const SetOverlayCountContext = createContext<Dispatch<SetStateAction<number>>>(() => {});

/** Hosts overlays above `children`, which it hides from screen readers while one is open. */
export function OverlayProvider({children}: {children: ReactNode}): ReactElement {
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <SetOverlayCountContext value={setOverlayCount}>
      <PortalProvider>
        <View collapsable={false} aria-hidden={overlayCount > 0} style={styles.content}>
          {children}
        </View>
      </PortalProvider>
    </SetOverlayCountContext>
  );
}

interface Props {
  /** Called by Android's back button and by the screen reader's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

function VisibleOverlay({onClose, children}: Props): ReactElement {
  const setOverlayCount = useContext(SetOverlayCountContext);
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    setOverlayCount(count => count + 1);
    return () => setOverlayCount(count => count - 1);
  }, [setOverlayCount]);

  useEffect(() => {
    if (Platform.OS === 'android') {
      return BackHandler.addEventListener('hardwareBackPress', () => handleBackPress()).remove;
    }
  }, []);

  return (
    <Portal>
      <Animated.View
        role="dialog"
        onAccessibilityEscape={onClose}
        entering={FadeIn.duration(FADE_MILLISECONDS)}
        exiting={FadeOut.duration(FADE_MILLISECONDS)}
        style={StyleSheet.absoluteFill}>
        {children}
      </Animated.View>
    </Portal>
  );
}

/**
 * Covers the whole app, tab bar included, for as long as it is mounted. It is hidden while another
 * screen covers its own, as Import does when a file arrives from another app.
 */
export function Overlay(props: Props): ReactElement | null {
  return useIsFocused() ? <VisibleOverlay {...props} /> : null;
}

const styles = StyleSheet.create({
  content: {flex: 1},
});

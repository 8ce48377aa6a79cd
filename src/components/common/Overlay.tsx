import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useCallback,
  useEffect,
  useState,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

const OverlayCountContext = createContext<(change: 1 | -1) => void>(() => undefined);

/** Draws overlays above `children`, which screen readers cannot reach while one is open. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [overlayCount, setOverlayCount] = useState(0);
  const changeOverlayCount = useCallback(
    (change: number) => setOverlayCount((count) => count + change),
    [],
  );
  return (
    <OverlayCountContext value={changeOverlayCount}>
      <Portal.Host>
        <View aria-hidden={overlayCount > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </Portal.Host>
    </OverlayCountContext>
  );
}

/** Renders a dialog or sheet above the app, outside the screen's navigation context. */
export function Overlay({ children }: { children: ReactNode }): ReactElement {
  const changeOverlayCount = use(OverlayCountContext);
  useEffect(() => {
    // The keyboard of the screen underneath would cover the overlay's buttons.
    Keyboard.dismiss();
    changeOverlayCount(1);
    return () => changeOverlayCount(-1);
  }, [changeOverlayCount]);
  return <Portal>{children}</Portal>;
}

const styles = StyleSheet.create({ content: { flex: 1 } });

import { createContext, use, useEffect, useState, useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../styles/theme.js';
import { createObservable } from '../../utils/observable.js';
import { View } from './primitives';
import { Toast } from './Toast.js';

// A Modal is a window of its own, above the library's toasts. Each open one lists a way to draw a toast in it.
const OverlaysContext = createContext(null);

export function OverlaysProvider({ children }) {
  const [overlays] = useState(() => createObservable([]));
  return <OverlaysContext value={overlays}>{children}</OverlaysContext>;
}

export function OverlayToast() {
  const overlays = use(OverlaysContext);
  const [toast, draw] = useState(null);
  useEffect(() => {
    overlays.set([...overlays.get(), draw]);
    return () => overlays.set(overlays.get().filter((other) => other !== draw));
  }, [overlays]);
  return (
    toast && (
      <View style={styles.top}>
        <Toast {...toast} />
      </View>
    )
  );
}

// Drawn in the dialog that was on top when it was raised, for as long as that stays open.
export function TopmostToast(toast) {
  const overlays = use(OverlaysContext);
  const [draw] = useState(() => overlays.get().at(-1));
  const inOverlay = useSyncExternalStore(overlays.subscribe, () => overlays.get().includes(draw));
  useEffect(() => {
    if (!inOverlay) return undefined;
    draw(toast);
    return () => draw(null);
  }, [inOverlay, draw, toast]);
  return inOverlay ? null : <Toast {...toast} />;
}

const styles = StyleSheet.create({
  top: { position: 'absolute', top: space.xs, left: 0, pointerEvents: 'box-none' },
});

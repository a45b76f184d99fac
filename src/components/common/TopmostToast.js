import { createContext, use, useEffect, useState, useSyncExternalStore } from 'react';
import { createObservable } from '../../utils/observable.js';
import { Toast } from './Toast.js';

// A Modal is a window of its own, above the app's. Each open window lists a way to draw a toast in it.
const LayersContext = createContext(null);

export function ToastLayers({ children }) {
  const [layers] = useState(() => createObservable([]));
  return (
    <LayersContext value={layers}>
      {children}
      <ToastLayer />
    </LayersContext>
  );
}

export function ToastLayer() {
  const layers = use(LayersContext);
  const [toast, draw] = useState(null);
  useEffect(() => {
    layers.set([...layers.get(), draw]);
    return () => layers.set(layers.get().filter((other) => other !== draw));
  }, [layers]);
  return toast && <Toast {...toast} />;
}

// Drawn in the window that was on top when it was raised, and once that closes, in the one below.
export function TopmostToast(toast) {
  const layers = use(LayersContext);
  const [earlier] = useState(layers.get);
  const draw = useSyncExternalStore(layers.subscribe, () =>
    layers.get().findLast((layer) => earlier.includes(layer)),
  );
  useEffect(() => {
    draw?.(toast);
    return () => draw?.((drawn) => (drawn === toast ? null : drawn));
  }, [draw, toast]);
  return null;
}

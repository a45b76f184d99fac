import uniqueId from 'lodash/uniqueId.js';
import { useEffect, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Toasts from 'react-native-toast-notifications';
import { View } from '../../components/common/primitives';
import { TopmostToast } from '../../components/common/TopmostToast.js';

const BRIEF_MS = 2500;
const LONG_MS = 6000;

const renderToast = ({ message, data, open, onHide }) =>
  open && <TopmostToast message={message} {...data} onHide={onHide} />;

// The library times each toast, and the app's layers draw it. The library's own containers stay hidden,
// since they span the window and its safe areas, and take taps even when empty.
export function ToastQueue({ toast }) {
  const toasts = useRef(null);
  // Each gets a container of its own, because the library can lose a toast that is shown while another closes.
  const key = useMemo(() => toast && uniqueId(), [toast]);
  useEffect(() => {
    const { message, ...data } = toast;
    const duration = data.action || data.tone === 'danger' ? LONG_MS : BRIEF_MS;
    if (message) toasts.current.show(message, { data, duration });
  }, [toast]);
  return (
    <View style={styles.hidden}>
      <Toasts key={key} ref={toasts} swipeEnabled={false} animationDuration={0} renderToast={renderToast} />
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
});

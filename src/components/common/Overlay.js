import { Modal } from 'react-native';
import { ToastLayer } from './TopmostToast.js';

// Covers the whole window, keeps the focus inside, and closes on Back or Escape.
export function Overlay({ label, onClose, children }) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
      <ToastLayer />
    </Modal>
  );
}

import { Modal } from 'react-native';

/** A transparent layer over the whole screen, open while it is mounted. Android's back closes it. */
export function Overlay({ title, onClose, children }) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}

import type { PropsWithChildren, ReactNode } from 'react';
import { Modal } from 'react-native';

/** A transparent, edge-to-edge modal that rotates with the app. */
export function FullScreenModal({
  label,
  onRequestClose,
  children,
}: PropsWithChildren<{
  label: string;
  onRequestClose: () => void;
}>): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}

import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, Modal } from 'react-native';
import { LookScope } from '../../context/look';
import { Tappable } from '../Tappable';

interface Props {
  label: string;
  onClose: () => void;
  /** Places the content. */
  className: string;
}

/** A dimmed layer above everything. Render it only while it is open. */
export function Overlay({ label, onClose, className, children }: PropsWithChildren<Props>) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <LookScope className="flex-1 bg-scrim">
        <KeyboardAvoidingView behavior="padding" className={`flex-1 ${className}`}>
          <Tappable
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            className="absolute inset-0"
          />
          {children}
        </KeyboardAvoidingView>
      </LookScope>
    </Modal>
  );
}

import { useEffect, useRef, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { TypingContext, useTyping } from '../../components/common/useTyping.js';
import { useObservable } from '../../hooks/common/useObservable.js';
import { useKeyRouter } from '../../hooks/scanner/useKeys.js';

const REFOCUS_MS = 300;

function HiddenField() {
  const input = useRef(null);
  const [value, onChange] = useState('');
  const typing = useTyping({ value, onChange, isHidden: true, onSubmitEditing: () => onChange('') });
  useEffect(() => {
    const timer = setInterval(
      () => TextInput.State.currentlyFocusedInput() || input.current.focus(),
      REFOCUS_MS,
    );
    return () => clearInterval(timer);
  }, []);
  return (
    <TextInput
      autoFocus
      caretHidden
      ref={input}
      value={value}
      testID="scanner-field"
      importantForAccessibility="no"
      autoCapitalize="none"
      autoCorrect={false}
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      style={styles.hidden}
      {...typing}
    />
  );
}

function FieldWhileScanning({ router }) {
  const handlers = useObservable(router.handlers);
  return handlers.some(({ onCode, passive }) => onCode && !passive) ? <HiddenField /> : null;
}

// Lets Android hear a keyboard scanner anywhere inside it. A modal is another window, and needs its own.
export function ScannerInput({ children }) {
  const router = useKeyRouter();
  const { typing } = router.keyboard;
  return (
    <TypingContext value={typing}>
      {children}
      {typing && <FieldWhileScanning router={router} />}
    </TypingContext>
  );
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 1, height: 1, padding: 0, opacity: 0 },
});

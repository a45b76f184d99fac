import { createContext, use, useLayoutEffect, useRef } from 'react';

// Set on Android, where a scanner's keys can be seen only as edits to a text field.
export const TypingContext = createContext(null);

// A TextInput's handlers, reporting to that context where there is one.
export function useTyping({ value, onChange, onSubmitEditing }) {
  const typing = use(TypingContext);
  // A scanner's next key can come before the last one has been drawn.
  const text = useRef(value);
  useLayoutEffect(() => {
    text.current = value;
  }, [value]);

  function setText(next) {
    text.current = next;
    onChange(next);
  }

  return {
    onChangeText(next) {
      typing?.edited(text.current, next, setText);
      setText(next);
    },
    onSubmitEditing: () => typing?.submitted() || onSubmitEditing?.(),
  };
}

import { createContext, use, useLayoutEffect, useRef } from 'react';
import { readEdit } from '../../core/scanner/readEdit.js';

// Set on Android, where a scanner's keys can be seen only as edits to a text field.
export const TypingContext = createContext(null);

// When the event happened, which on a busy phone is well before it is heard of.
const timeOf = (event) => event?.nativeEvent?.timeStamp ?? performance.now();

// A TextInput's handlers, reporting to that context where there is one.
export function useTyping(props) {
  const typing = use(TypingContext);
  const { value, onChange, onSubmitEditing } = props;
  // A scanner's next key can come before the last one has been drawn.
  const latest = useRef({ value, reported: value, props });
  useLayoutEffect(() => {
    Object.assign(latest.current, { value, props });
  });
  if (!typing) return { onChangeText: onChange, onSubmitEditing: () => onSubmitEditing?.() };

  function setText(text) {
    latest.current.value = text;
    latest.current.props.onChange(text);
  }

  function field() {
    const { props: newest, value: text = '' } = latest.current;
    return { ...newest, value: text, setText, submit: newest.onSubmitEditing };
  }

  return {
    // React Native calls this just before onChangeText, which gets no event.
    onChange: (event) => (latest.current.editedAtMs = timeOf(event)),
    onChangeText(reported) {
      const { typed, text } = readEdit({ ...latest.current, value: field().value, text: reported });
      latest.current.reported = reported;
      if (!typing.typed(typed, field, latest.current.editedAtMs ?? timeOf())) setText(text);
    },
    onSubmitEditing: (event) => typing.submitted(field, timeOf(event)) || onSubmitEditing?.(),
    onSelectionChange: () => typing.entered(field),
    onEndEditing: (event) => typing.left(field, timeOf(event)) && event.target.focus(),
  };
}

import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { InputBox } from '../../../components/common/TextField.js';
import { useToast } from '../../../hooks/common/useToast.js';
import { runShortcut, useKeys } from '../../../hooks/scanner/useKeys.js';

// As in a spreadsheet: Enter, Tab and the arrows save and move on, a click elsewhere saves, and Escape doesn't.
// `onDone(row, key, move)` gets the move as { down } or { across }.
export function CellEditor({ row, column, onDone }) {
  const toast = useToast();
  const [initial] = useState(() => column.edit.text(row));
  const [text, setText] = useState(initial);
  const [invalid, setInvalid] = useState(false);
  const isSettled = useRef(false);

  async function save() {
    if (isSettled.current) return false;
    if (text === initial) return true;
    isSettled.current = true;
    try {
      await column.edit.save(row, text);
      return true;
    } catch (error) {
      isSettled.current = false;
      setInvalid(true);
      toast.fail(error);
      return false;
    }
  }

  // Bad typing is refused at once. The disk is not waited for, or the next keys would land in this cell.
  async function finish(move) {
    if (isSettled.current) return;
    const notRefused = new Promise((resolve) => setTimeout(resolve, 0, true));
    if (await Promise.race([save(), notRefused])) onDone(row, column.key, move);
  }

  function cancel() {
    isSettled.current = true;
    onDone(row, column.key, {});
  }

  // A click on another cell takes the editor away without a blur.
  const saveOnLeaving = useEffectEvent(save);
  useEffect(() => () => void saveOnLeaving(), []);

  const down = () => finish({ down: 1 });
  const shortcuts = ({ shiftKey }) => ({
    Enter: down,
    ArrowDown: down,
    ArrowUp: () => finish({ down: -1 }),
    Tab: () => finish({ across: shiftKey ? -1 : 1 }),
    Escape: cancel,
  });
  useKeys((press) => runShortcut(shortcuts(press), press));

  return (
    <InputBox
      autoFocus
      selectTextOnFocus
      dense
      label={column.title}
      inputMode={column.numeric ? 'decimal' : 'text'}
      invalid={invalid}
      value={text}
      onChange={setText}
      onSubmitEditing={down}
      onBlur={() => finish()}
      style={styles.box}
    />
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, marginVertical: 2 },
});

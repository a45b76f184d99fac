import { useRef } from 'react';
import { SearchBox } from '../../components/common/SearchBox.js';
import { useKeys } from '../../hooks/scanner/useKeys.js';

// The search box of a whole screen. On a PC, typing anywhere on the screen goes into it, and Escape empties it.
export function ScreenSearchBox(props) {
  const input = useRef(null);
  useKeys(({ key, inField }) => {
    if (key === 'Escape' && props.value) {
      props.onChange('');
      return true;
    }
    // The key is not taken, so the browser types it into the box.
    if (key.length === 1 && key !== ' ' && !inField) input.current.focus();
    return false;
  });
  return <SearchBox ref={input} {...props} />;
}

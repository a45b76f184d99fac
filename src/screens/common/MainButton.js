import { Button } from '../../components/common/Button.js';
import { useIsWide } from '../../hooks/common/useIsWide.js';
import { runShortcut, useKeys } from '../../hooks/scanner/useKeys.js';

// The main action of a screen that has no form for Enter to save. Enter alone would let a scanner press it.
export function MainButton(props) {
  const { disabled, busy, onPress } = props;
  useKeys((press) =>
    runShortcut({ 'Ctrl+enter': () => disabled || busy || press.repeat || onPress() }, press),
  );
  return <Button keys={useIsWide() && 'Ctrl+Enter'} {...props} />;
}

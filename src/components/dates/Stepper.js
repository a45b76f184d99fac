import { useTranslation } from '../../locales/useTranslation.js';
import { IconButton } from '../common/IconButton.js';
import { Row } from '../common/Layout.js';

// Arrows on both sides of the children. `onStep` gets -1 or 1, and `atEnd` stops it going into the future.
export function Stepper({ unit, atEnd, onStep, style, children }) {
  const { t } = useTranslation();
  return (
    <Row gap="none" style={style}>
      <IconButton icon="chevron-back" label={t(`dates.previous.${unit}`)} onPress={() => onStep(-1)} />
      {children}
      <IconButton
        icon="chevron-forward"
        label={t(`dates.next.${unit}`)}
        disabled={atEnd}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}

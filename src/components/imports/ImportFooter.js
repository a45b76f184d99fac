import { useTranslation } from '../../locales/useTranslation.js';
import { Button } from '../common/Button.js';
import { Text } from '../common/Text.js';

export function ImportFooter({ kind, plan, busy, onImport }) {
  const { t } = useTranslation();
  const count = plan.counts.added + plan.counts.changed;
  const waitsForRate = count > 0 && plan.needsRate;
  const leftOutCount = plan.errors.length + plan.unsure;
  const leftOut = count > 0 && leftOutCount > 0 && t('imports.errorsLeftOut', { count: leftOutCount });
  const nothing = t(plan.unsure > 0 ? 'imports.ask.first' : 'imports.nothingToImport');
  const note = waitsForRate ? t('imports.rateNeeded') : leftOut;
  return (
    <>
      {note ? (
        <Text center variant="caption" tone="danger">
          {note}
        </Text>
      ) : null}
      <Button
        label={count > 0 ? t(`imports.${kind}.import`, { count }) : nothing}
        disabled={count === 0 || waitsForRate}
        busy={busy}
        onPress={onImport}
      />
    </>
  );
}

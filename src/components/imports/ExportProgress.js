import { useTranslation } from '../../locales/useTranslation.js';
import { Button } from '../common/Button.js';
import { Column, Row } from '../common/Layout.js';
import { Progress } from '../common/Progress.js';
import { Text } from '../common/Text.js';

export function ExportProgress({ percent, cancel }) {
  const { t } = useTranslation();
  return (
    <Row gap="md">
      <Column grow gap="xs">
        <Text variant="caption" tone="neutral">
          {t('imports.exporting', { percent })}
        </Text>
        <Progress label={t('account.export')} share={percent / 100} />
      </Column>
      <Button small kind="outlined" tone="neutral" label={t('imports.stopExport')} onPress={cancel} />
    </Row>
  );
}

import { useTranslation } from '../../locales/useTranslation.js';
import { EmptyState } from '../common/EmptyState.js';
import { Progress } from '../common/Progress.js';

// No spinner: on the web its frames take the time that the import needs.
export function ImportProgress({ progress }) {
  const { t } = useTranslation();
  return (
    <EmptyState icon="download-outline" message={t('imports.saving')}>
      <Progress label={t('imports.saving')} share={progress} />
    </EmptyState>
  );
}

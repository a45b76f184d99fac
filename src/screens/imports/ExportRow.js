import { ListRow } from '../../components/common/ListRow.js';
import { ExportProgress } from '../../components/imports/ExportProgress.js';
import { useShopExport } from '../../hooks/imports/useShopExport.js';
import { useTranslation } from '../../locales/useTranslation.js';

export function ExportRow() {
  const { t } = useTranslation();
  const exporting = useShopExport();
  return (
    <ListRow
      icon="download-outline"
      title={t('account.export')}
      subtitle={exporting.busy ? <ExportProgress {...exporting} /> : t('account.exportHint')}
      onPress={exporting.busy ? undefined : exporting.start}
    />
  );
}

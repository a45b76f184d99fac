import { getFocusedRouteNameFromRoute, useNavigation } from '@react-navigation/native';
import { Banner } from '../../components/common/Banner.js';
import { Button } from '../../components/common/Button.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { Text } from '../../components/common/Text.js';
import { CustomerItemRow, CustomerTotals } from '../../components/imports/CustomerParts.js';
import { ImportFooter } from '../../components/imports/ImportFooter.js';
import { ImportPreview } from '../../components/imports/ImportPreview.js';
import { ImportProgress } from '../../components/imports/ImportProgress.js';
import { ProductItemRow, ProductQuestions } from '../../components/imports/ProductParts.js';
import { RowErrors } from '../../components/imports/RowErrors.js';
import { MAX_FILE_MB, MAX_ROWS } from '../../core/imports/limits.js';
import { useIsWide } from '../../hooks/common/useIsWide.js';
import { useExports } from '../../hooks/imports/useExports.js';
import { useImport } from '../../hooks/imports/useImport.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { errorText } from '../../utils/errorText.js';
import { Screen } from '../common/Screen.js';

const PARTS = {
  products: { Summary: ProductQuestions, ItemRow: ProductItemRow },
  customers: { Summary: CustomerTotals, ItemRow: CustomerItemRow },
};

function ChooseFile({ kind, busy, onChooseFile }) {
  const { t } = useTranslation();
  const { saveTemplate } = useExports();
  return (
    <EmptyState
      icon="document-attach-outline"
      message={t(`imports.${kind}.intro`)}
      action={{ label: t('imports.chooseFile'), busy, onPress: onChooseFile }}
    >
      <Button
        kind="outlined"
        icon="download-outline"
        label={t('imports.template')}
        onPress={() => saveTemplate(kind)}
      />
      <Text center variant="caption" tone="neutral">
        {t('imports.limits', { rows: MAX_ROWS, megabytes: MAX_FILE_MB })}
      </Text>
    </EmptyState>
  );
}

function Outcome({ kind, outcome: { counts, errors } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cameFrom = navigation.getState().routes.at(-2);
  const tab = cameFrom?.name === 'Tabs' && (getFocusedRouteNameFromRoute(cameFrom) ?? 'Billing');
  const label = tab ? t('imports.backTo', { place: t(`tabs.${tab}`) }) : t('common.done');
  const message = [
    counts.added > 0 && t(`imports.${kind}.added`, { count: counts.added }),
    counts.changed > 0 && t(`imports.${kind}.changed`, { count: counts.changed }),
  ];
  return (
    <>
      <EmptyState
        icon="checkmark-circle"
        message={message.filter(Boolean).join(' ') || t('imports.nothingToImport')}
        action={{ label, onPress: navigation.goBack }}
      />
      <RowErrors errors={errors} />
    </>
  );
}

export function ImportPage({ kind }) {
  const { t } = useTranslation();
  const wide = useIsWide();
  const { preview, outcome, work, progress, failure, fields, chooseFile, choose, assign, run } =
    useImport(kind);
  const title = t(`imports.${kind}.title`);
  const failed = failure && (
    <Banner tone="danger" message={errorText(t, failure.error, failure.fallbackKey)} />
  );

  if (work === 'saving') {
    return (
      <Screen title={title} width="form">
        <ImportProgress progress={progress} />
      </Screen>
    );
  }

  if (!preview) {
    return (
      <Screen title={title} width="form">
        {failed}
        {outcome ? (
          <Outcome kind={kind} outcome={outcome} />
        ) : (
          <ChooseFile kind={kind} busy={work === 'reading'} onChooseFile={chooseFile} />
        )}
      </Screen>
    );
  }

  const footer = (
    <>
      {failed}
      <ImportFooter kind={kind} plan={preview.plan} busy={work === 'planning'} onImport={run} />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <ImportPreview
        preview={preview}
        fields={fields}
        parts={PARTS[kind]}
        wide={wide}
        onChooseFile={chooseFile}
        onChoose={choose}
        onAssign={assign}
      />
    </Screen>
  );
}

import { getFocusedRouteNameFromRoute, useNavigation } from '@react-navigation/native';
import { Banner } from '../../components/common/Banner.js';
import { Button } from '../../components/common/Button.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { Card } from '../../components/common/Layout.js';
import { ListRow } from '../../components/common/ListRow.js';
import { Progress } from '../../components/common/Progress.js';
import { Text } from '../../components/common/Text.js';
import { customerFacts, CustomerItemRow, CustomerTotals } from '../../components/imports/CustomerParts.js';
import { ImportFooter } from '../../components/imports/ImportFooter.js';
import { ImportPreview, SheetChoice } from '../../components/imports/ImportPreview.js';
import { ProductChoices, productFacts, ProductItemRow } from '../../components/imports/ProductParts.js';
import { RowErrors } from '../../components/imports/RowErrors.js';
import { Section } from '../../components/imports/Section.js';
import { ShortList } from '../../components/imports/ShortList.js';
import { momentText } from '../../core/calendar/dateText.js';
import { MAX_FILE_MB, MAX_ROWS } from '../../core/imports/limits.js';
import { useIsWide } from '../../hooks/common/useIsWide.js';
import { useExports } from '../../hooks/imports/useExports.js';
import { useImport } from '../../hooks/imports/useImport.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { errorText } from '../../utils/errorText.js';
import { Screen } from '../common/Screen.js';

const PARTS = {
  products: { kind: 'products', factsOf: productFacts, Summary: ProductChoices, ItemRow: ProductItemRow },
  customers: { kind: 'customers', factsOf: customerFacts, Summary: CustomerTotals, ItemRow: CustomerItemRow },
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

function Outcome({ kind, outcome: { counts, errors }, children }) {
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
      >
        {children}
      </EmptyState>
      <RowErrors errors={errors} />
    </>
  );
}

function Undone({ undone: { undone, kept } }) {
  const { t } = useTranslation();
  return (
    <>
      <Banner tone="success" message={t('imports.undo.done', { count: undone })} />
      {kept.length > 0 && (
        <Section title={t('imports.undo.kept', { count: kept.length })} hint={t('imports.undo.keptHint')}>
          <ShortList rows={kept} renderRow={(name, at) => <ListRow key={at} title={name} />} />
        </Section>
      )}
    </>
  );
}

export function ImportPage({ kind }) {
  const { t } = useTranslation();
  const wide = useIsWide();
  const { file, preview, outcome, undone, last, work, progress, failure, fields, ...actions } =
    useImport(kind);
  const title = t(`imports.${kind}.title`);
  const failed = failure && (
    <Banner tone="danger" message={errorText(t, failure.error, failure.fallbackKey)} />
  );

  // No spinner: on the web its frames take the time that the import needs.
  if (work === 'saving') {
    return (
      <Screen title={title} width="form">
        <EmptyState icon="download-outline" message={t('imports.saving')}>
          <Progress label={t('imports.saving')} share={progress} />
        </EmptyState>
      </Screen>
    );
  }

  if (!preview) {
    const undo = last && (
      <Button
        kind="outlined"
        icon="arrow-undo-outline"
        label={t('imports.undo.start')}
        busy={work === 'undoing'}
        onPress={actions.undo}
      />
    );
    return (
      <Screen title={title} width="form">
        {failed}
        <SheetChoice
          sheets={failure?.error.sheets}
          sheet={failure?.error.sheet}
          onChange={actions.chooseSheet}
        />
        {undone && <Undone undone={undone} />}
        {outcome ? (
          <Outcome kind={kind} outcome={outcome}>
            {undo}
          </Outcome>
        ) : (
          <ChooseFile kind={kind} busy={work === 'reading'} onChooseFile={actions.chooseFile} />
        )}
        {last && !outcome && (
          <Card>
            <Text variant="label">{t('imports.undo.last')}</Text>
            <Text tone="neutral">
              {[last.fileName, t('imports.rowCount', { count: last.count }), momentText(t, last.madeAt)]
                .filter(Boolean)
                .join(' · ')}
            </Text>
            {undo}
          </Card>
        )}
      </Screen>
    );
  }

  const footer = (
    <>
      {failed}
      <ImportFooter kind={kind} plan={preview.plan} busy={work === 'planning'} onImport={actions.run} />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <ImportPreview
        fileName={file.name}
        preview={preview}
        fields={fields}
        parts={PARTS[kind]}
        wide={wide}
        onChooseFile={actions.chooseFile}
        onChooseSheet={actions.chooseSheet}
        onChoose={actions.choose}
        onAnswer={actions.answer}
        onAssign={actions.assign}
      />
    </Screen>
  );
}

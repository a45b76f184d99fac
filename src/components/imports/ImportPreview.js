import { StyleSheet } from 'react-native';
import { rowsNotice } from '../../core/imports/rows.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { Banner } from '../common/Banner.js';
import { Button } from '../common/Button.js';
import { ChipsField } from '../common/ChipsField.js';
import { Card, Column, Row } from '../common/Layout.js';
import { ListRow } from '../common/ListRow.js';
import { ColumnChoices } from './ColumnChoices.js';
import { PlannedRows } from './PlannedRows.js';
import { Questions } from './Questions.js';
import { RowErrors } from './RowErrors.js';

// `sheets` and `sheet` are those of a table, or of the error from reading one.
export function SheetChoice({ sheets, sheet, onChange }) {
  const { t } = useTranslation();
  if (!(sheets?.length > 1)) return null;
  const options = sheets.map((name) => ({ value: name, label: name }));
  return <ChipsField label={t('imports.sheet')} options={options} value={sheet} onChange={onChange} />;
}

// `parts` are a kind's own: its `Summary` above the counts, the `ItemRow` of its list, and its records' `factsOf`.
export function ImportPreview({ fileName, preview, fields, parts, wide, ...on }) {
  const { t } = useTranslation();
  const { reading, plan, choices, isRemembered } = preview;
  const { lines, sheets, sheet } = reading.table;
  const notices = [...reading.notices, ...rowsNotice(`codesLeftOut.${parts.kind}`, plan.codesLeftOut)];

  const rows = (
    <>
      <parts.Summary reading={reading} plan={plan} choices={choices} onChoose={on.onChoose} />
      <Questions questions={plan.questions} parts={parts} onAnswer={on.onAnswer} />
      <RowErrors errors={plan.errors} />
      <PlannedRows plan={plan} ItemRow={parts.ItemRow} />
    </>
  );

  return (
    <Row gap="xl" style={styles.panes}>
      <Column grow gap="lg">
        <Card flush>
          <ListRow
            icon="document-text-outline"
            title={fileName}
            subtitle={t('imports.rowCount', { count: lines.length })}
            right={<Button small kind="plain" label={t('imports.otherFile')} onPress={on.onChooseFile} />}
          />
        </Card>
        <SheetChoice sheets={sheets} sheet={sheet} onChange={on.onChooseSheet} />
        {isRemembered && <Banner message={t('imports.remembered')} />}
        {notices.map(({ key, field, values }, at) => (
          <Banner
            key={at}
            tone="warning"
            message={t(key, { ...values, field: field && t(`imports.field.${field}`) })}
          />
        ))}
        {wide ? null : rows}
        <ColumnChoices reading={reading} fields={fields} onAssign={on.onAssign} />
      </Column>
      {wide ? (
        <Column grow gap="lg">
          {rows}
        </Column>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  panes: { alignItems: 'flex-start' },
});

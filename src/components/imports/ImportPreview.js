import { StyleSheet } from 'react-native';
import { useTranslation } from '../../locales/useTranslation.js';
import { Banner } from '../common/Banner.js';
import { Button } from '../common/Button.js';
import { Card, Column, Row } from '../common/Layout.js';
import { ListRow } from '../common/ListRow.js';
import { ColumnChoices } from './ColumnChoices.js';
import { PlannedRows } from './PlannedRows.js';
import { RowErrors } from './RowErrors.js';

// `parts` are a kind's own: its `Summary` above the counts, and the `ItemRow` of its list.
export function ImportPreview({ preview, fields, parts, wide, onChooseFile, onChoose, onAssign }) {
  const { t } = useTranslation();
  const { fileName, reading, plan, choices } = preview;

  const file = (
    <Card flush>
      <ListRow
        icon="document-text-outline"
        title={fileName}
        subtitle={t('imports.rowCount', { count: reading.table.lines.length })}
        right={<Button small kind="plain" label={t('imports.otherFile')} onPress={onChooseFile} />}
      />
    </Card>
  );
  const notices = reading.notices.map(({ key, field, values }, at) => (
    <Banner
      key={at}
      tone="warning"
      message={t(key, { ...values, field: field && t(`imports.field.${field}`) })}
    />
  ));
  const columns = <ColumnChoices reading={reading} fields={fields} onAssign={onAssign} />;
  const rows = (
    <>
      <parts.Summary plan={plan} choices={choices} onChoose={onChoose} />
      <RowErrors errors={plan.errors} />
      <PlannedRows plan={plan} ItemRow={parts.ItemRow} />
    </>
  );

  return (
    <Row gap="xl" style={styles.panes}>
      <Column grow gap="lg">
        {file}
        {notices}
        {wide ? null : rows}
        {columns}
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

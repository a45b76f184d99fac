import truncate from 'lodash/truncate.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { ListRow } from '../common/ListRow.js';
import { Text } from '../common/Text.js';
import { Section } from './Section.js';
import { ShortList } from './ShortList.js';

export function RowErrors({ errors }) {
  const { t } = useTranslation();
  if (errors.length === 0) return null;

  function renderRow({ row, name, key, values, field, value }) {
    const cause = t(key, values);
    const cell = field && { field: t(`imports.field.${field}`), value: truncate(value, { length: 40 }) };
    return (
      <ListRow
        key={row}
        title={[t('imports.rowNumber', { row }), name].filter(Boolean).join(' · ')}
        subtitle={
          <Text variant="caption" tone="danger">
            {cell ? t('imports.badCell', { ...cell, cause }) : cause}
          </Text>
        }
      />
    );
  }

  return (
    <Section title={t('imports.errorCount', { count: errors.length })} hint={t('imports.errorsHint')}>
      <ShortList rows={errors} renderRow={renderRow} />
    </Section>
  );
}

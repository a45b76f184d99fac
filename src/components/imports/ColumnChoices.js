import findKey from 'lodash/findKey.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { columnLetter } from '../../core/imports/headings.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { colors, radius, size, space, tones } from '../../styles/theme.js';
import { Chips } from '../common/Chips.js';
import { Dialog } from '../common/Dialog.js';
import { Icon } from '../common/Icon.js';
import { Row } from '../common/Layout.js';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/Touchable.js';
import { Section } from './Section.js';

const SAMPLES = 3;
// Only the app's own export has this column.
const OWN_FIELD = 'namesakeId';

function FieldDialog({ title, samples, options, value, onChange, onClose }) {
  const { t } = useTranslation();
  return (
    <Dialog title={title} onClose={onClose}>
      <Text variant="caption" tone="neutral" numberOfLines={3}>
        {samples.length > 0
          ? t('imports.samples', { samples: samples.join(' · ') })
          : t('imports.emptyColumn')}
      </Text>
      <Text variant="label">{t('imports.readAs')}</Text>
      <Chips label={t('imports.readAs')} options={options} value={value} onChange={onChange} />
    </Dialog>
  );
}

// Which column of the file became which field. A tap changes it.
export function ColumnChoices({ reading: { table, columns }, fields, onAssign }) {
  const { t } = useTranslation();
  const [openAt, setOpenAt] = useState(null);
  const titleOf = (at) => table.headings[at] || t('imports.columnLetter', { letter: columnLetter(at) });
  const fieldOf = (at) => findKey(columns, (column) => column === at) ?? null;
  const labelOf = (field) => t(field ? `imports.field.${field}` : 'imports.leftOut');
  const filled = table.headings
    .map((_, at) => at)
    .filter((at) => table.headings[at] || table.lines.some(({ cells }) => cells[at]));

  function assign(field) {
    setOpenAt(null);
    onAssign(openAt, field);
  }

  return (
    <Section title={t('imports.columns')} hint={t('imports.columnsHint')}>
      <Row wrap>
        {filled.map((at) => (
          <Touchable
            key={at}
            label={`${titleOf(at)}: ${labelOf(fieldOf(at))}`}
            onPress={() => setOpenAt(at)}
            style={[styles.column, fieldOf(at) && styles.used]}
          >
            <Text variant="small" tone="neutral" numberOfLines={1}>
              {titleOf(at)}
            </Text>
            <Row gap="xs">
              <Text grow variant="label" tone={fieldOf(at) ? 'primary' : 'neutral'} numberOfLines={1}>
                {labelOf(fieldOf(at))}
              </Text>
              <Icon name="chevron-down" size={16} tone="muted" />
            </Row>
          </Touchable>
        ))}
      </Row>
      {openAt !== null && (
        <FieldDialog
          title={titleOf(openAt)}
          samples={table.lines
            .map(({ cells }) => cells[openAt])
            .filter(Boolean)
            .slice(0, SAMPLES)}
          options={[...fields, null]
            .filter((field) => field !== OWN_FIELD || field === fieldOf(openAt))
            .map((value) => ({ value, label: labelOf(value) }))}
          value={fieldOf(openAt)}
          onChange={assign}
          onClose={() => setOpenAt(null)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  column: {
    flexBasis: '40%',
    flexGrow: 1,
    maxWidth: '50%',
    minHeight: size.target,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: radius.input,
    borderColor: colors.hairline,
    backgroundColor: colors.fill,
  },
  used: { borderColor: tones.primary.border, backgroundColor: colors.surface },
});

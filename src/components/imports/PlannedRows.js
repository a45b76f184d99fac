import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { formatCount } from '../../core/money/format.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { colors, radius, space, tones } from '../../styles/theme.js';
import { Column, Row } from '../common/Layout.js';
import { ListRow } from '../common/ListRow.js';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/Touchable.js';
import { Change } from '../products/Change.js';
import { ShortList } from './ShortList.js';

const STATUSES = ['added', 'changed', 'unchanged'];

// Each field that changes, as old and new. `shown` is { field: [label, show(value, record, t)] }.
export function ChangedRow({ item: { held, patch, result }, shown }) {
  const { t } = useTranslation();
  const changes = Object.entries(shown)
    .filter(([field]) => field in patch)
    .map(([field, [label, show = String]]) => {
      const [before, after] = [held, result].map(
        (record) => record[field] != null && show(record[field], record, t),
      );
      return <Change key={field} label={t(`imports.field.${label}`)} before={before} after={after} />;
    });
  return <ListRow title={held.name} subtitle={<>{changes}</>} />;
}

// The three counts, each of which opens its rows. Changes to what the shop already has come first.
export function PlannedRows({ plan: { items, counts }, ItemRow }) {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState(null);
  const open = counts[chosen] > 0 ? chosen : ['changed', ...STATUSES].find((status) => counts[status] > 0);
  if (!open) return null;

  return (
    <Column gap="sm">
      <Row>
        {STATUSES.map((status) => (
          <Touchable
            key={status}
            label={`${t(`imports.status.${status}`)}: ${formatCount(counts[status])}`}
            disabled={counts[status] === 0}
            onPress={() => setChosen(status)}
            style={[styles.tile, status === open && styles.open]}
          >
            <Text variant="title" tone={status === open ? 'primary' : 'text'}>
              {formatCount(counts[status])}
            </Text>
            <Text center variant="caption" tone="neutral">
              {t(`imports.status.${status}`)}
            </Text>
          </Touchable>
        ))}
      </Row>
      <ShortList
        key={open}
        rows={items.filter((item) => item.status === open)}
        renderRow={(item) => <ItemRow key={item.row} item={item} />}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    padding: space.sm,
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  open: { borderColor: tones.primary.main, backgroundColor: tones.primary.tint },
});

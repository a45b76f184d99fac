import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { formatCount } from '../../core/money/format.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { colors, radius, space, tones } from '../../styles/theme.js';
import { Column, Row } from '../common/Layout.js';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/Touchable.js';
import { ShortList } from './ShortList.js';

const STATUSES = ['added', 'changed', 'unchanged'];

// The three counts, each of which opens its rows.
export function PlannedRows({ plan: { items, counts }, ItemRow }) {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState(null);
  const open = counts[chosen] > 0 ? chosen : STATUSES.find((status) => counts[status] > 0);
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

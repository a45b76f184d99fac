import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, Chips } from '../../components/common/Chips.js';
import { Dialog } from '../../components/common/Dialog.js';
import { IconButton } from '../../components/common/IconButton.js';
import { Card, Row } from '../../components/common/Layout.js';
import { ListRow } from '../../components/common/ListRow.js';
import { View } from '../../components/common/primitives';
import { SearchBox } from '../../components/common/SearchBox.js';
import { Text } from '../../components/common/Text.js';
import { formatCount } from '../../core/money/format.js';
import { useIsWide } from '../../hooks/common/useIsWide.js';
import { useNamesInUse } from '../../hooks/products/useNamesInUse.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { colors, space } from '../../styles/theme.js';
import { ScreenSearchBox } from '../common/ScreenSearchBox.js';
import { ScanButton } from './ScanButton.js';

export const NO_FILTER = { query: '', stock: 'all', category: null, brand: null };

const FIELDS = ['category', 'brand'];
const MOST_SHOWN = 60;

function FilterDialog({ onPick, onClose }) {
  const { t } = useTranslation();
  const [field, setField] = useState('category');
  const [query, setQuery] = useState('');
  const names = { category: useNamesInUse('category'), brand: useNamesInUse('brand') };
  const matches = names[field].filter((name) => name.toLowerCase().includes(query.trim().toLowerCase()));
  const options = FIELDS.map((value) => ({ value, label: t(`products.${value}`) }));
  const header = (
    <>
      <Chips label={t('products.filter')} options={options} value={field} onChange={setField} />
      <SearchBox label={t(`products.${field}`)} value={query} onChange={setQuery} />
    </>
  );
  return (
    <Dialog tall title={t('products.filter')} header={header} onClose={onClose}>
      {matches.length === 0 ? (
        <Text tone="muted">{t('common.noMatch')}</Text>
      ) : (
        <Card flush>
          {matches.slice(0, MOST_SHOWN).map((name) => (
            <ListRow key={name} title={name} onPress={() => onPick({ [field]: name })} />
          ))}
        </Card>
      )}
    </Dialog>
  );
}

// Memoised, because the screen is drawn again each time another opens over it.
export const ProductFilters = memo(function ProductFilters({ filter, counts, onChange, onCode }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [choosing, setChoosing] = useState(false);
  const change = (changes) => onChange((held) => ({ ...held, ...changes }));
  const chosen = FIELDS.filter((field) => filter[field]);
  const stockOptions = Object.entries(counts).map(([value, count]) => ({
    value,
    label: `${t(`stock.filters.${value}`)} ${formatCount(count)}`,
  }));

  function pick(changes) {
    setChoosing(false);
    change(changes);
  }

  const stockChips = (
    <Chips
      scroll={!isWide}
      label={t('products.stockMilli')}
      options={stockOptions}
      value={filter.stock}
      onChange={(stock) => change({ stock })}
    />
  );
  return (
    <View style={[styles.filters, isWide && styles.wide]}>
      <Row gap="xs">
        <ScreenSearchBox
          label={t('products.search')}
          value={filter.query}
          onChange={(query) => change({ query })}
          right={<ScanButton onCode={onCode} />}
          style={styles.search}
        />
        {isWide && stockChips}
        <IconButton icon="funnel-outline" label={t('products.filter')} onPress={() => setChoosing(true)} />
      </Row>
      {!isWide && stockChips}
      {chosen.length > 0 && (
        <Row wrap gap="xs">
          {chosen.map((field) => (
            <Chip
              key={field}
              icon="close"
              label={filter[field]}
              aria-label={t('products.clearFilter', { name: filter[field] })}
              onPress={() => change({ [field]: null })}
            />
          ))}
        </Row>
      )}
      {choosing && <FilterDialog onPick={pick} onClose={() => setChoosing(false)} />}
    </View>
  );
});

const styles = StyleSheet.create({
  filters: { paddingHorizontal: space.lg, paddingTop: space.md },
  wide: { paddingTop: space.xs, paddingBottom: space.xs, borderBottomWidth: 1, borderColor: colors.hairline },
  search: { flex: 1 },
});

import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { formatRupeesShort } from '../../core/money/format.js';
import { ONE, stepped, typedQtyMilli } from '../../core/returns/draft.js';
import { isLoose } from '../../core/stock/units.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { colors, size, space, tones } from '../../styles/theme.js';
import { quantityText, unitText } from '../../utils/quantityText.js';
import { Chip } from '../common/Chips.js';
import { Icon } from '../common/Icon.js';
import { IconButton } from '../common/IconButton.js';
import { Column, Row } from '../common/Layout.js';
import { ProductName } from '../common/ProductName.js';
import { Text } from '../common/Text.js';
import { InputBox } from '../common/TextField.js';
import { Touchable } from '../common/Touchable.js';

function factsOf(t, { soldMilli, mostMilli, unit, payablePaise }) {
  return [
    t('returns.sold', {
      quantity: quantityText(t, soldMilli, unit),
      amount: formatRupeesShort(payablePaise),
    }),
    mostMilli < soldMilli &&
      t('returns.backAlready', { quantity: quantityText(t, soldMilli - mostMilli, unit) }),
  ].filter(Boolean);
}

function Damaged({ row, onChange }) {
  const { t } = useTranslation();
  const tone = row.damaged ? 'danger' : 'neutral';
  return (
    <Touchable
      role="checkbox"
      label={t('returns.damagedItem', { name: row.name })}
      aria-checked={row.damaged}
      onPress={() => onChange(row, { damaged: !row.damaged })}
      style={styles.damaged}
    >
      <Icon name={row.damaged ? 'checkbox' : 'square-outline'} tone={tone} />
      <Text variant="label" tone={tone}>
        {t('returns.damaged')}
      </Text>
    </Touchable>
  );
}

// A row of core/returns/draft.js. `comesBack` is false for goods taken in exchange.
export const GoodsRow = memo(function GoodsRow({ row, comesBack, onChange, onRemove, onSubmit }) {
  const { t } = useTranslation();
  const { name, unit, line, mostMilli = Infinity } = row;
  const qtyMilli = typedQtyMilli(row.quantity) ?? 0;
  // Loose goods mostly come back in the bag that they left in.
  const stepMilli = !line && isLoose(unit) ? (row.packFactorMilli ?? mostMilli) : ONE;

  function step(byMilli) {
    const quantity = stepped(row, byMilli);
    if (line && quantity === '') onRemove(row);
    else onChange(row, { quantity });
  }

  const price = line && (
    <InputBox
      selectTextOnFocus
      inputMode="decimal"
      autoFocus={row.price === ''}
      label={t('returns.priceOf', { name })}
      left={<Text tone="muted">₹</Text>}
      right={<Text tone="muted" style={styles.per}>{`/ ${unitText(t, unit)}`}</Text>}
      value={row.price}
      onChange={(typed) => onChange(row, { price: typed })}
      style={styles.price}
    />
  );

  return (
    <Column gap="xs" testID="goodsRow" style={[styles.row, !line && qtyMilli > 0 && styles.chosen]}>
      <ProductName
        name={name}
        most={Infinity}
        variant="strong"
        tone={mostMilli > 0 ? 'text' : 'muted'}
        style={styles.name}
      />
      <Row>
        <Column grow gap="none">
          {price}
          {!line &&
            factsOf(t, row).map((fact) => (
              <Text key={fact} variant="caption" tone="neutral">
                {fact}
              </Text>
            ))}
        </Column>
        {(mostMilli > 0 || row.quantity !== '') && (
          <Row gap="none">
            <IconButton
              icon={line && qtyMilli <= ONE ? 'trash-outline' : 'remove'}
              label={t('returns.oneLess', { name })}
              disabled={!line && qtyMilli === 0}
              onPress={() => step(-stepMilli)}
            />
            <InputBox
              selectTextOnFocus
              inputMode="decimal"
              placeholder="0"
              label={t('returns.quantityOf', { name })}
              invalid={qtyMilli > mostMilli}
              value={row.quantity}
              onChange={(quantity) => onChange(row, { quantity })}
              onSubmitEditing={onSubmit}
              style={styles.quantity}
            />
            <IconButton
              icon="add"
              tone="primary"
              label={t('returns.oneMore', { name })}
              disabled={qtyMilli >= mostMilli}
              onPress={() => step(stepMilli)}
            />
          </Row>
        )}
      </Row>
      {comesBack && qtyMilli > 0 && (
        <Row wrap gap="md">
          <Damaged row={row} onChange={onChange} />
          {row.packName && qtyMilli < mostMilli ? (
            <Chip
              icon="add"
              label={unitText(t, row.packName)}
              onPress={() => step(row.packFactorMilli - (qtyMilli % row.packFactorMilli))}
            />
          ) : null}
        </Row>
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  row: {
    paddingVertical: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  chosen: { backgroundColor: tones.primary.tint },
  name: { paddingRight: space.md },
  quantity: { width: 72 },
  price: { maxWidth: 190 },
  per: { paddingRight: space.sm },
  damaged: { minHeight: size.target, flexDirection: 'row', alignItems: 'center', gap: space.xs },
});

import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { isWeighed } from '../../core/billing/cartLine.js';
import { formatPercent, formatQty, formatRupees, formatRupeesShort } from '../../core/money/format.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { colors, HAS_MOUSE, radius, size, space, tones } from '../../styles/theme.js';
import { quantityText } from '../../utils/quantityText.js';
import { Icon } from '../common/Icon.js';
import { View } from '../common/primitives';
import { ProductName } from '../common/ProductName.js';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/Touchable.js';
import { LineChoices } from './LineChoices.js';
import { priceText } from './priceText.js';

const NAME_LENGTH = 120;

function Step({ icon, tone, ...props }) {
  return (
    <Touchable {...props} style={styles.step}>
      <View style={styles.stepDisc}>
        <Icon name={icon} size={18} tone={tone} />
      </View>
    </Touchable>
  );
}

function warningText(t, { line, problem, stockMilli }) {
  if (problem) return t(`billing.problems.${problem}`, { mrp: formatRupeesShort(line.mrpPaise ?? 0) });
  if (stockMilli === null) return null;
  return stockMilli > 0
    ? t('billing.pastZero', { quantity: quantityText(t, stockMilli, line.unit) })
    : t('billing.outOfStock');
}

// ₹90/Strip · old MRP ₹95 · ₹9 off
function termsText(t, { line, gstOnTop, discountPaise }) {
  const price = line.packName
    ? `${formatRupeesShort(line.unitPricePaise)}/${line.packName}`
    : priceText(t, line.unitPricePaise, line.unit);
  const off = line.lineDiscountBp ? formatPercent(line.lineDiscountBp) : formatRupeesShort(discountPaise);
  return [
    gstOnTop ? t('billing.plusGst', { price }) : price,
    line.atOldPrice && t('billing.oldMrp', { mrp: formatRupeesShort(line.mrpPaise) }),
    discountPaise > 0 && t('billing.off', { off }),
  ]
    .filter(Boolean)
    .join(' · ');
}

// `qtyMilli`, `amountPaise` and the line's own `discountPaise` are as priced.
// `stockMilli` is given only when the cart holds more than that.
export const CartLine = memo(function CartLine({ ref, ...props }) {
  const { line, packs, qtyMilli, amountPaise, discountPaise, problem, active, actions } = props;
  const { t } = useTranslation();
  const { name } = line;
  const isLast = qtyMilli <= 1000 || line.amountPaise !== null;
  const warning = warningText(t, props);
  return (
    <View ref={ref} testID="cart-line" style={[styles.line, active && styles.active]}>
      <View style={styles.row}>
        <Touchable onPress={() => actions.edit(line)} style={styles.words}>
          <ProductName variant="label" name={name} most={NAME_LENGTH} />
          <View style={styles.figures}>
            <Text
              grow
              variant="caption"
              tone={discountPaise > 0 ? 'success' : 'neutral'}
              style={styles.terms}
            >
              {termsText(t, props)}
            </Text>
            <Text variant="label" tone="primary">
              {formatRupees(amountPaise - discountPaise)}
            </Text>
          </View>
          {warning && (
            <Text variant="small" tone={problem ? 'danger' : 'warning'}>
              {warning}
            </Text>
          )}
        </Touchable>
        <Step
          icon={isLast ? 'trash-outline' : 'remove'}
          tone={isLast ? 'danger' : 'text'}
          label={t(isLast ? 'billing.removeLine' : 'billing.less', { name })}
          onPress={() => actions.step(line, -1)}
        />
        <Touchable
          testID="line-quantity"
          label={t('billing.editLine', { name })}
          onPress={() => actions.edit(line)}
          style={styles.step}
        >
          <Text variant="strong">{formatQty(qtyMilli)}</Text>
        </Touchable>
        <Step icon="add" label={t('billing.more', { name })} onPress={() => actions.step(line, 1)} />
      </View>
      {active && (isWeighed(line) || packs?.length > 0) && (
        <LineChoices line={line} packs={packs} actions={actions} style={styles.choices} />
      )}
    </View>
  );
});

const DISC = size.row - (HAS_MOUSE ? 8 : 14);

const styles = StyleSheet.create({
  line: {
    paddingLeft: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  active: { backgroundColor: tones.primary.tint },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: HAS_MOUSE ? space.xs : 0 },
  words: {
    flex: 1,
    justifyContent: 'center',
    paddingVertical: HAS_MOUSE ? 2 : 6,
    paddingRight: HAS_MOUSE ? space.sm : 0,
  },
  figures: { flexDirection: 'row', columnGap: space.sm },
  terms: { minWidth: 0 },
  choices: { paddingRight: space.md, paddingBottom: space.xs },
  step: { minWidth: size.row, height: size.row, alignItems: 'center', justifyContent: 'center' },
  stepDisc: {
    width: DISC,
    height: DISC,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.fill,
  },
});

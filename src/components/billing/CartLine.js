import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { formatQty, formatRupees, formatRupeesShort } from '../../core/money/format.js';
import { isLoose } from '../../core/stock/units.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { colors, radius, size, space, tones } from '../../styles/theme.js';
import { quantityText } from '../../utils/quantityText.js';
import { Icon } from '../common/Icon.js';
import { View } from '../common/primitives';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/Touchable.js';
import { priceText } from './priceText.js';
import { LineWeights } from './QuickWeights.js';

function Step({ icon, tone, ...props }) {
  return (
    <Touchable {...props} style={styles.step}>
      <View style={styles.stepDisc}>
        <Icon name={icon} size={18} tone={tone} />
      </View>
    </Touchable>
  );
}

function Warning({ line, problem, stockMilli }) {
  const { t } = useTranslation();
  const message = {
    rate: () => t('billing.chooseRate'),
    mrp: () => t('billing.aboveMrp', { mrp: formatRupeesShort(line.mrpPaise) }),
    null: () =>
      stockMilli > 0
        ? t('billing.pastZero', { quantity: quantityText(t, stockMilli, line.unit) })
        : t('billing.outOfStock'),
  }[problem]();
  return (
    <Text variant="small" tone={problem ? 'danger' : 'warning'}>
      {message}
    </Text>
  );
}

// `qtyMilli` and `amountPaise` are as priced. `stockMilli` is given only when the cart holds more than that.
export const CartLine = memo(function CartLine(props) {
  const { line, qtyMilli, amountPaise, gstOnTop, problem, stockMilli, active, onStep, onEdit, onWeigh } =
    props;
  const { t } = useTranslation();
  const { name } = line;
  const price = priceText(t, line.unitPricePaise, line.unit);
  const isLast = qtyMilli <= 1000 || line.amountPaise !== null;
  return (
    <View testID="cart-line" style={[styles.line, active && styles.active]}>
      <View style={styles.row}>
        <Touchable onPress={() => onEdit(line)} style={styles.words}>
          <Text variant="label" numberOfLines={2}>
            {name}
          </Text>
          <View style={styles.figures}>
            <Text variant="caption" tone="neutral">
              {gstOnTop ? t('billing.plusGst', { price }) : price}
            </Text>
            <Text variant="label" tone="primary">
              {formatRupees(amountPaise)}
            </Text>
          </View>
          {(problem || stockMilli !== null) && (
            <Warning line={line} problem={problem} stockMilli={stockMilli} />
          )}
        </Touchable>
        <Step
          icon={isLast ? 'trash-outline' : 'remove'}
          tone={isLast ? 'danger' : 'text'}
          label={t(isLast ? 'billing.removeLine' : 'billing.less', { name })}
          onPress={() => onStep(line, -1)}
        />
        <Touchable
          testID="line-quantity"
          label={t('billing.editLine', { name })}
          onPress={() => onEdit(line)}
          style={styles.quantity}
        >
          <Text variant="strong">{formatQty(qtyMilli)}</Text>
        </Touchable>
        <Step icon="add" label={t('billing.more', { name })} onPress={() => onStep(line, 1)} />
      </View>
      {active && isLoose(line.unit) && (
        <View style={styles.weights}>
          <LineWeights line={line} onWeigh={onWeigh} onEdit={onEdit} />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  line: {
    paddingLeft: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  active: { backgroundColor: tones.primary.tint },
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, minHeight: size.target, justifyContent: 'center', paddingVertical: space.xs },
  figures: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
  weights: { paddingRight: space.md, paddingBottom: space.xs },
  step: { width: size.target, height: size.target, alignItems: 'center', justifyContent: 'center' },
  stepDisc: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.fill,
  },
  quantity: { minWidth: size.target, height: size.target, alignItems: 'center', justifyContent: 'center' },
});

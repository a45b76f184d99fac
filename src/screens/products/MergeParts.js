import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/common/Banner.js';
import { Button } from '../../components/common/Button.js';
import { Dialog } from '../../components/common/Dialog.js';
import { Card } from '../../components/common/Layout.js';
import { ListRow } from '../../components/common/ListRow.js';
import { Text } from '../../components/common/Text.js';
import { InnerRow } from '../../components/products/PriceRows.js';
import { businessDay } from '../../core/calendar/businessDay.js';
import { dayText } from '../../core/calendar/dateText.js';
import { formatRupeesShort } from '../../core/money/format.js';
import { mergeProblem } from '../../core/products/productRules.js';
import { useMergedProducts, useProductMerges } from '../../hooks/products/useProductMerges.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { tones } from '../../styles/theme.js';
import { errorText } from '../../utils/errorText.js';
import { quantityText } from '../../utils/quantityText.js';
import { ProductChoiceDialog } from './ProductChoiceDialog.js';

function KeepDialog({ pair, onClose }) {
  const { t } = useTranslation();
  const { merge, busy } = useProductMerges();
  const [keptAt, setKeptAt] = useState(pair[1].tracked && !pair[0].tracked ? 1 : 0);
  const [kept, gone] = [pair[keptAt], pair[1 - keptAt]];
  const problem = mergeProblem(gone, kept);
  const factsOf = ({ salePricePaise, tracked, stockMilli, unit, barcode }) =>
    [formatRupeesShort(salePricePaise), tracked && quantityText(t, stockMilli, unit), barcode]
      .filter(Boolean)
      .join(' · ');
  const confirm = async () => (await merge(gone, kept)) && onClose();

  return (
    <Dialog
      title={t('products.merge.title')}
      actions={
        <Button
          grow
          label={t('products.merge.confirm')}
          disabled={Boolean(problem)}
          busy={busy}
          onPress={confirm}
        />
      }
      onClose={onClose}
    >
      <Card flush role="radiogroup" aria-label={t('products.merge.title')}>
        {pair.map((product, at) => (
          <ListRow
            key={product.id}
            role="radio"
            aria-checked={at === keptAt}
            icon={at === keptAt ? 'radio-button-on' : 'radio-button-off'}
            tone={at === keptAt ? 'primary' : undefined}
            title={product.name}
            subtitle={factsOf(product)}
            onPress={() => setKeptAt(at)}
            style={at === keptAt && styles.kept}
          />
        ))}
      </Card>
      {problem ? (
        <Banner tone="danger" message={errorText(t, problem)} />
      ) : (
        <Text tone="neutral">{t('products.merge.result', { name: kept.name })}</Text>
      )}
      {!problem && kept.tracked && (
        <>
          <Text variant="strong">
            {t('products.merge.stock', {
              quantity: quantityText(t, kept.stockMilli + gone.stockMilli, kept.unit),
            })}
          </Text>
          <Text variant="caption" tone="muted">
            {t('products.merge.stockHint')}
          </Text>
        </>
      )}
    </Dialog>
  );
}

export function MergeDialog({ product, onClose }) {
  const { t } = useTranslation();
  const [pair, setPair] = useState(null);
  if (pair) return <KeepDialog pair={pair} onClose={onClose} />;
  return (
    <ProductChoiceDialog
      title={t('products.merge.start')}
      note={t('products.merge.which', { name: product.name })}
      like={product.name.split(' ')[0]}
      isAllowed={({ id }) => id !== product.id}
      onPick={(other) => setPair([product, other.product])}
      onClose={onClose}
    />
  );
}

// The products that were merged into this one, each of which can be parted from it again.
export function MergedProducts({ product }) {
  const { t } = useTranslation();
  const { undo } = useProductMerges();
  return useMergedProducts(product.id).map(({ id, name, mergedAt }) => (
    <InnerRow
      key={id}
      title={name}
      subtitle={t('products.merge.mergedOn', { day: dayText(t, businessDay(mergedAt)) })}
      right={<Button small kind="outlined" label={t('products.merge.undo')} onPress={() => undo(id)} />}
    />
  ));
}

const styles = StyleSheet.create({
  kept: { backgroundColor: tones.primary.tint },
});

import { Button } from '../../components/common/Button.js';
import { ChipsField } from '../../components/common/ChipsField.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { FormDialog } from '../../components/common/FormDialog.js';
import { FormField } from '../../components/common/FormField.js';
import { Loading } from '../../components/common/Loading.js';
import { CardList } from '../../components/stock/CardList.js';
import { lineOf } from '../../core/stock/lines.js';
import { countRules } from '../../core/stock/stockRules.js';
import { useToast } from '../../hooks/common/useToast.js';
import { useLineDialog, useLineDialogForm } from '../../hooks/stock/useLineDialog.js';
import { useShelfCount } from '../../hooks/stock/useShelfCount.js';
import { useUnpaidMilli } from '../../hooks/stock/useUnpaidGoods.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { quantityText, unitText } from '../../utils/quantityText.js';
import { Screen } from '../common/Screen.js';
import { CountRow } from './CountRow.js';
import { DiscardButton } from './DiscardButton.js';
import { ProductFinder } from '../products/ProductFinder.js';

// The box starts empty even for an item counted before: saving dates the count now, so it must be a fresh one.
function CountDialog({ ref, product, line, count, unpaidMilli, onClose }) {
  const { t } = useTranslation();
  const toast = useToast();
  const form = useLineDialogForm({
    ref,
    rules: countRules,
    onSave: ({ countedMilli, includesUnpaid }) =>
      count.record(product.id, countedMilli + (includesUnpaid ? 0 : unpaidMilli)).then(onClose),
  });
  const forget = () => count.forget(product.id).then(onClose, toast.fail);
  const earlier =
    line && t('stock.count.earlier', { quantity: quantityText(t, line.countedMilli, product.unit) });
  return (
    <FormDialog
      form={form}
      title={product.name}
      saveLabel={t('common.done')}
      action={line && <Button grow kind="tinted" tone="danger" label={t('common.remove')} onPress={forget} />}
      onClose={onClose}
    >
      <FormField
        autoFocus
        form={form}
        name="countedMilli"
        kind="number"
        label={t('stock.count.found')}
        suffix={unitText(t, product.unit)}
        hint={product.tracked ? earlier : t('stock.startsTracking')}
      />
      {unpaidMilli > 0 && (
        <FormField
          form={form}
          name="includesUnpaid"
          as={ChipsField}
          label={t('stock.count.unpaidTitle', { quantity: quantityText(t, unpaidMilli, product.unit) })}
          options={[
            { value: false, label: t('stock.count.unpaidExtra') },
            { value: true, label: t('stock.count.unpaidIncluded') },
          ]}
        />
      )}
    </FormDialog>
  );
}

export function StockCountScreen({ navigation }) {
  const { t } = useTranslation();
  const { count, query } = useShelfCount();
  const { opened, key, ref, open, close, finish } = useLineDialog();
  const unpaidOf = useUnpaidMilli();
  const counting = opened.product;
  const pick = (product) => open({ product });
  const lines = query.data ?? [];
  const hasLines = lines.length > 0;
  const review = () => navigation.navigate('CountReview');
  return (
    <Screen
      title={t('stock.count.title')}
      width="form"
      scroll={false}
      actions={hasLines && <DiscardButton section="stock.count" onDiscard={count.discard} />}
      footer={
        hasLines && <Button label={t('stock.count.review', { count: lines.length })} onPress={review} />
      }
    >
      <ProductFinder paused={counting !== null} makeWay={finish} onPick={pick}>
        <CardList
          data={lines}
          keyExtractor={({ productId }) => productId}
          renderItem={({ item }) => <CountRow line={item} onPress={() => pick(item.product)} />}
          ListEmptyComponent={
            query.data ? (
              <EmptyState icon="clipboard-outline" message={t('stock.count.empty')} />
            ) : (
              <Loading query={query} />
            )
          }
        />
      </ProductFinder>
      {counting && (
        <CountDialog
          key={key}
          ref={ref}
          product={counting}
          line={lineOf(lines, counting.id)}
          count={count}
          unpaidMilli={unpaidOf(counting)}
          onClose={close}
        />
      )}
    </Screen>
  );
}

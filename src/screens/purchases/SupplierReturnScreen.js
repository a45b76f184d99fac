import { useState } from 'react';
import { AmountRow } from '../../components/common/AmountRow.js';
import { Button } from '../../components/common/Button.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { FormDialog } from '../../components/common/FormDialog.js';
import { FormField } from '../../components/common/FormField.js';
import { Text } from '../../components/common/Text.js';
import { PayModeField } from '../../components/purchases/PayModeField.js';
import { joined, rateText } from '../../components/purchases/purchaseWords.js';
import { QuantityRow } from '../../components/purchases/QuantityRow.js';
import { CardList } from '../../components/stock/CardList.js';
import { formatQty, plainAmount } from '../../core/money/format.js';
import { MAX_PAISE } from '../../core/money/parse.js';
import { amountOf } from '../../core/purchases/pricePurchase.js';
import { returnRules } from '../../core/purchases/purchaseRules.js';
import { lineOf, withoutLine } from '../../core/stock/lines.js';
import { useForm } from '../../hooks/common/useForm.js';
import { useLeaveGuard } from '../../hooks/common/useLeaveGuard.js';
import { useToast } from '../../hooks/common/useToast.js';
import { usePurchase, usePurchaseActions } from '../../hooks/purchases/usePurchases.js';
import { useSupplier } from '../../hooks/purchases/useSuppliers.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { quantityText } from '../../utils/quantityText.js';
import { RecordGate } from '../common/RecordGate.js';
import { Screen } from '../common/Screen.js';
import { ProductFinder } from '../products/ProductFinder.js';

// Goods go back from one `purchase`, whose lines are listed, or else are searched for.
function SupplierReturn({ purchase, supplier, firstLines, navigation }) {
  const { t } = useTranslation();
  const toast = useToast();
  const actions = usePurchaseActions();
  const [lines, setLines] = useState(firstLines);
  const [addedId, setAddedId] = useState(null);
  const [agreeing, setAgreeing] = useState(false);
  const going = lines.filter(({ qtyMilli }) => qtyMilli > 0);
  const billedPaise = Math.min(
    going.reduce((sum, line) => sum + amountOf(line), 0),
    MAX_PAISE,
  );
  const form = useForm({
    rules: returnRules,
    async onSave(values) {
      await actions.sendBack({
        ...values,
        againstId: purchase?.firstId,
        supplierId: supplier?.id,
        lines: going,
      });
      toast.show(t('purchases.back.saved'), { tone: 'success' });
      navigation.goBack();
    },
  });
  const [isEdited, setEdited] = useState(false);
  useLeaveGuard({ dirty: isEdited, isSaving: form.isSaving });

  function setQuantity(productId, qtyMilli) {
    setEdited(true);
    setLines((held) => held.map((line) => (line.productId === productId ? { ...line, qtyMilli } : line)));
  }

  async function add({ id }) {
    const line = lineOf(lines, id) ?? { ...(await actions.returnTermsOf(id, supplier.id)), qtyMilli: null };
    setLines((held) => [line, ...withoutLine(held, id)]);
    setAddedId(id);
  }

  function agree() {
    const tooMany = going.find(({ qtyMilli, mostMilli }) => qtyMilli > mostMilli);
    const refuse = (key, values) => toast.show(t(key, values), { tone: 'danger' });
    if (lines.some(({ qtyMilli }) => qtyMilli === undefined)) return refuse('errors.badQuantity');
    if (going.length === 0) return refuse('stock.order.noQuantities');
    if (tooMany)
      return refuse('purchases.back.tooMany', {
        name: tooMany.product.name,
        most: formatQty(tooMany.mostMilli),
      });
    form.set('creditPaise', plainAmount(billedPaise));
    return setAgreeing(true);
  }

  const renderLine = ({ item: { productId, product, qtyMilli, mostMilli, exactRatePaise } }) => (
    <QuantityRow
      product={product}
      qtyMilli={qtyMilli}
      notes={[
        purchase && t('purchases.back.upTo', { quantity: quantityText(t, mostMilli, product.unit) }),
        rateText(t, { exactRatePaise }, product.unit),
      ]}
      justAdded={productId === addedId}
      onChange={(typedMilli) => setQuantity(productId, typedMilli)}
    />
  );
  const list = (
    <CardList
      data={lines}
      keyExtractor={({ productId }) => productId}
      renderItem={renderLine}
      ListHeaderComponent={<Text tone="neutral">{joined(supplier?.name, t('purchases.back.intro'))}</Text>}
      ListEmptyComponent={
        <EmptyState
          icon="arrow-undo-outline"
          message={t(purchase ? 'purchases.back.allGone' : 'purchases.back.empty')}
        />
      }
    />
  );
  const footer = lines.length > 0 && (
    <>
      <AmountRow variant="strong" label={t('purchases.back.billedAt')} paise={billedPaise} />
      <Button label={t('purchases.back.next')} onPress={agree} />
    </>
  );
  return (
    <Screen title={t('purchases.back.title')} width="form" scroll={false} footer={footer}>
      {purchase ? (
        list
      ) : (
        <ProductFinder paused={agreeing} onPick={(product) => add(product).catch(toast.fail)}>
          {list}
        </ProductFinder>
      )}
      {agreeing && (
        <FormDialog form={form} title={t('purchases.back.title')} onClose={() => setAgreeing(false)}>
          <FormField
            autoFocus
            form={form}
            name="creditPaise"
            kind="amount"
            label={t('purchases.back.credit')}
          />
          <FormField
            form={form}
            name="paidMode"
            as={PayModeField}
            label={t('purchases.back.settledBy')}
            noneLabel={t(supplier ? 'suppliers.khata' : 'purchases.back.nothing')}
          />
          <FormField form={form} name="billNo" kind="code" label={t('purchases.back.noteNo')} />
        </FormDialog>
      )}
    </Screen>
  );
}

export function SupplierReturnScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { purchaseId, supplierId, productId, qtyMilli } = route.params ?? {};
  const [ofPurchase, ofSupplier] = [usePurchase(purchaseId), useSupplier(supplierId)];
  const linesOf = ({ returnable }) =>
    returnable
      .filter(({ mostMilli }) => mostMilli > 0)
      .map((line) => ({
        ...line,
        qtyMilli: (line.productId === productId && Math.min(parseInt(qtyMilli, 10), line.mostMilli)) || null,
      }))
      .sort((a, b) => b.qtyMilli - a.qtyMilli);
  return (
    <RecordGate
      query={purchaseId ? ofPurchase : ofSupplier}
      title={t('purchases.back.title')}
      missing={t(purchaseId ? 'purchases.missing' : 'suppliers.missing')}
    >
      {(found) =>
        purchaseId ? (
          <SupplierReturn
            purchase={found}
            supplier={found.supplier}
            firstLines={linesOf(found)}
            navigation={navigation}
          />
        ) : (
          <SupplierReturn supplier={found} firstLines={[]} navigation={navigation} />
        )
      }
    </RecordGate>
  );
}

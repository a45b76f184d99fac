import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AmountRow } from '../../components/common/AmountRow.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { Card, Column } from '../../components/common/Layout.js';
import { Loading } from '../../components/common/Loading.js';
import { hasBreakUp, PurchaseTotals } from '../../components/purchases/PurchaseTotals.js';
import { joined } from '../../components/purchases/purchaseWords.js';
import { CardList, CardRow } from '../../components/stock/CardList.js';
import { NoCostNote } from '../../components/stock/NoCostNote.js';
import { dayText } from '../../core/calendar/dateText.js';
import { totalValue } from '../../core/stock/valuation.js';
import { useToast } from '../../hooks/common/useToast.js';
import { useDelivery } from '../../hooks/purchases/useDelivery.js';
import { useSaveDelivery } from '../../hooks/purchases/useSaveDelivery.js';
import { useLineDialog } from '../../hooks/stock/useLineDialog.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { space } from '../../styles/theme.js';
import { MainButton } from '../common/MainButton.js';
import { Screen } from '../common/Screen.js';
import { ProductFinder } from '../products/ProductFinder.js';
import { DiscardButton } from '../stock/DiscardButton.js';
import { BillDetailsDialog, CountedDialog, PaidDialog } from './DeliveryDialogs.js';
import { DeliveryLineDialog } from './DeliveryLineDialog.js';
import { DeliveryRow } from './DeliveryRow.js';
import { AwaitedOrders } from './OpenOrders.js';
import { SupplierPicker, SupplierRow } from './SupplierPicker.js';

// Under the lines, so that a delivery with no supplier has nothing in its way.
function BillRows({ draft, onOpen, onPay }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasLines = draft.lines.length > 0;
  return (
    <Column gap="sm" style={styles.billRows}>
      <SupplierRow supplier={draft.supplier} onPress={() => onOpen('supplier')} />
      {hasLines && (
        <CardRow
          chevron
          icon="reader-outline"
          title={t('stock.delivery.bill')}
          subtitle={joined(draft.billNo, dayText(t, draft.day), draft.note)}
          onPress={() => onOpen('bill')}
        />
      )}
      {hasLines && !draft.supplier && (
        <CardRow chevron icon="cash-outline" title={t('stock.delivery.saveAsPaid')} onPress={onPay} />
      )}
      <CardRow
        chevron
        icon="document-attach-outline"
        title={t('purchases.file.open')}
        onPress={() => navigation.navigate('SupplierBill')}
      />
      {hasLines && hasBreakUp(draft) && (
        <Card style={styles.totals}>
          <PurchaseTotals purchase={draft} />
        </Card>
      )}
    </Column>
  );
}

export function DeliveryScreen({ navigation }) {
  const { t } = useTranslation();
  const toast = useToast();
  const { delivery, query } = useDelivery();
  const { opened, key, ref, open, close, finish } = useLineDialog();
  const [dialog, setDialog] = useState(null);
  const draft = query.data;
  const lines = draft?.lines ?? [];
  const isCorrection = Boolean(draft?.correctsId);
  const section = `stock.${isCorrection ? 'correction' : 'delivery'}`;
  useEffect(() => void delivery.resume().catch(console.warn), [delivery]);
  useEffect(
    () => navigation.addListener('beforeRemove', () => delivery.leave().catch(console.warn)),
    [navigation, delivery],
  );

  const saving = useSaveDelivery(draft, (purchase) => {
    const see = () => navigation.navigate('PurchaseDetail', { purchaseId: purchase.firstId });
    toast.show(t(`${section}.saved`, { count: purchase.lines.length }), {
      tone: 'success',
      action: isCorrection ? undefined : { label: t('purchases.see'), onPress: see },
    });
    navigation.goBack();
  });
  const isAsking = Boolean(dialog || saving.step);
  const closeDialog = () => setDialog(null);
  const lineFor = ({ id }) => lines.find(({ product }) => product.id === id);
  const edit = (line) => open({ product: line.product, line, usual: line.usual });

  function pick(product) {
    if (lineFor(product)) edit(lineFor(product));
    else delivery.termsOf(product).then((usual) => open({ product, usual }), toast.fail);
  }

  // A quantity from an order or a bill is filled in already, so a scan is there to check it, and must not add to it.
  function scan(product, match) {
    const line = lineFor(product);
    if (line && (line.ordered || line.id !== product.id)) edit(line);
    else delivery.addScanned(product.id, match).catch(toast.fail);
  }

  function removeEdited() {
    close();
    delivery.removeLine(opened.line.id).catch(toast.fail);
  }

  const renderLine = ({ item: line }) => (
    <DeliveryRow
      line={line}
      isCorrection={isCorrection}
      onPress={() => edit(line)}
      onPrice={(salePricePaise) =>
        delivery
          .setLine({ id: line.id, productId: line.productId, prices: { ...line.prices, salePricePaise } })
          .catch(toast.fail)
      }
    />
  );
  const nothingYet = <EmptyState icon="download-outline" message={t('stock.delivery.empty')} />;
  const empty = isCorrection ? nothingYet : <AwaitedOrders delivery={delivery}>{nothingYet}</AwaitedOrders>;
  const footer = lines.length > 0 && (
    <>
      <AmountRow
        variant="strong"
        testID="delivery-total"
        label={t('stock.items', { count: lines.length })}
        paise={draft.totalPaise}
      />
      <NoCostNote count={totalValue(lines).unknownCount} />
      <MainButton label={t(`${section}.save`)} busy={saving.busy} onPress={saving.save} />
    </>
  );
  return (
    <Screen
      title={t(`${section}.title`)}
      width="form"
      scroll={false}
      actions={lines.length > 0 && <DiscardButton section={section} onDiscard={delivery.discard} />}
      footer={footer}
    >
      <ProductFinder
        paused={opened.product !== null || isAsking}
        makeWay={() => !isAsking && finish()}
        onPick={pick}
        onScan={scan}
      >
        <CardList
          data={lines}
          renderItem={renderLine}
          ListEmptyComponent={draft ? empty : <Loading query={query} />}
          ListFooterComponent={
            draft && <BillRows draft={draft} onOpen={setDialog} onPay={saving.saveWithPayment} />
          }
        />
      </ProductFinder>
      {opened.product && (
        <DeliveryLineDialog
          key={key}
          ref={ref}
          {...opened}
          untaxed={draft?.untaxed}
          onRemove={removeEdited}
          onClose={close}
        />
      )}
      {dialog === 'supplier' && (
        <SupplierPicker chosen={draft.supplier} onChoose={delivery.setSupplier} onClose={closeDialog} />
      )}
      {dialog === 'bill' && <BillDetailsDialog draft={draft} delivery={delivery} onClose={closeDialog} />}
      {saving.step?.counted && (
        <CountedDialog
          names={saving.step.counted}
          busy={saving.busy}
          onAnswer={saving.answerCounted}
          onClose={saving.stop}
        />
      )}
      {saving.step?.payment && (
        <PaidDialog draft={draft} onSave={saving.answerPayment} onClose={saving.stop} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  billRows: { paddingTop: space.sm },
  totals: { gap: space.xs },
});

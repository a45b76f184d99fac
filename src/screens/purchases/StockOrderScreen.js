import { quantityText } from '../../utils/quantityText.js';
import { useState } from 'react';
import { Button } from '../../components/common/Button.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { IconButton } from '../../components/common/IconButton.js';
import { Row } from '../../components/common/Layout.js';
import { boughtText, joined, packText, rateText } from '../../components/purchases/purchaseWords.js';
import { QuantityRow } from '../../components/purchases/QuantityRow.js';
import { CardList } from '../../components/stock/CardList.js';
import { inWholePacks } from '../../core/purchases/packs.js';
import { withProducts } from '../../core/stock/lines.js';
import { useCatalogue } from '../../hooks/common/useCatalogue.js';
import { useToast } from '../../hooks/common/useToast.js';
import { useOrderActions } from '../../hooks/purchases/useOrderActions.js';
import { useOrder } from '../../hooks/purchases/useOrders.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { RecordGate } from '../common/RecordGate.js';
import { Screen } from '../common/Screen.js';
import { ProductFinder } from '../products/ProductFinder.js';
import { OrderStatus } from './OpenOrders.js';
import { SupplierPicker, SupplierRow } from './SupplierPicker.js';

function StockOrder({ order, orders, navigation }) {
  const { t } = useTranslation();
  const toast = useToast();
  const { catalogue, state } = useCatalogue();
  const [editingSupplier, setEditingSupplier] = useState(false);
  const [addedId, setAddedId] = useState(null);
  // What is sent must be what the boxes show, even if the last key has not been stored yet.
  const [typed, setTyped] = useState({});
  const shown = order.lines.map((line) => ({ ...line, ...typed[line.productId] }));
  const lines = state.loaded ? withProducts(shown, catalogue.get) : [];
  const actions = useOrderActions(order, lines, ({ qtyMilli, pack, product }) =>
    boughtText(t, inWholePacks(qtyMilli, pack), product.unit),
  );

  function add({ id }) {
    setAddedId(id);
    orders.addLine(order.id, id).catch(toast.fail);
  }

  function setQuantity(productId, qtyMilli) {
    setTyped((held) => ({ ...held, [productId]: { qtyMilli: qtyMilli || null } }));
    orders.setQuantity(order.id, productId, qtyMilli).catch(toast.fail);
  }

  function removeLine(productId) {
    setTyped((held) => ({ ...held, [productId]: null }));
    orders.removeLine(order.id, productId).catch(toast.fail);
  }

  function notesOn(line) {
    const { product, qtyMilli, leftMilli, pack } = line;
    const inUnits = (milli) => ({ quantity: quantityText(t, milli, product.unit) });
    const bought = inWholePacks(qtyMilli, pack);
    const paid = order.paid[line.productId];
    const stock = product.tracked
      ? t('stock.inStock', inUnits(product.stockMilli))
      : t('stock.levels.untracked');
    const progress = leftMilli > 0 ? t('stock.order.toCome', inUnits(leftMilli)) : t('stock.order.allCame');
    return [
      leftMilli < qtyMilli ? progress : stock,
      joined(
        pack &&
          (qtyMilli > 0 && bought.pack ? quantityText(t, bought.qtyMilli, pack.name) : packText(t, pack)),
        paid && rateText(t, paid, product.unit),
      ),
    ];
  }

  const renderLine = ({ item: line, index }) => (
    <QuantityRow
      product={line.product}
      qtyMilli={line.qtyMilli}
      notes={notesOn(line)}
      justAdded={line.productId === addedId}
      onChange={(qtyMilli) => setQuantity(line.productId, qtyMilli)}
      onDone={() => setAddedId(lines.slice(index + 1).find(({ qtyMilli }) => !qtyMilli)?.productId)}
      onRemove={() => removeLine(line.productId)}
    />
  );
  const supplier = (
    <SupplierRow
      supplier={order.supplier}
      right={<OrderStatus order={order} />}
      onPress={() => setEditingSupplier(true)}
    />
  );
  const receive = async () => (await actions.receive()) && navigation.replace('Delivery');
  const remove = async () => (await actions.remove()) && navigation.goBack();
  const footer = lines.some(({ leftMilli }) => leftMilli !== 0) && (
    <>
      <Row>
        <Button
          grow
          tone="success"
          icon="logo-whatsapp"
          label={t('stock.order.whatsApp')}
          onPress={actions.send}
        />
        <Button
          grow
          kind="outlined"
          icon="print-outline"
          label={t('stock.order.print')}
          busy={actions.printing}
          onPress={actions.print}
        />
      </Row>
      <Row>
        {!order.sentAt && (
          <Button grow small kind="tinted" label={t('stock.order.markSent')} onPress={actions.markSent} />
        )}
        <Button grow small={!order.sentAt} kind="tinted" label={t('stock.order.receive')} onPress={receive} />
      </Row>
    </>
  );
  return (
    <Screen
      title={t('stock.order.title')}
      width="form"
      scroll={false}
      actions={
        <IconButton
          icon={order.sentAt ? 'close-circle-outline' : 'trash-outline'}
          tone="danger"
          label={t(order.sentAt ? 'stock.order.close' : 'stock.order.delete')}
          onPress={remove}
        />
      }
      footer={footer}
    >
      <ProductFinder paused={editingSupplier} onPick={add}>
        <CardList
          data={lines}
          keyExtractor={({ productId }) => productId}
          renderItem={renderLine}
          ListHeaderComponent={supplier}
          ListEmptyComponent={<EmptyState icon="cart-outline" message={t('stock.order.empty')} />}
        />
      </ProductFinder>
      {editingSupplier && (
        <SupplierPicker
          chosen={order.supplier}
          onChoose={(id) => orders.setSupplier(order.id, id)}
          onClose={() => setEditingSupplier(false)}
        />
      )}
    </Screen>
  );
}

export function StockOrderScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { orders, query } = useOrder(route.params?.orderId);
  return (
    <RecordGate query={query} title={t('stock.order.title')} missing={t('stock.order.missing')}>
      {(order) => <StockOrder order={order} orders={orders} navigation={navigation} />}
    </RecordGate>
  );
}

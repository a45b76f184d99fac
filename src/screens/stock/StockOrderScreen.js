import { useState } from 'react';
import { Button } from '../../components/common/Button.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { FormDialog } from '../../components/common/FormDialog.js';
import { FormField } from '../../components/common/FormField.js';
import { IconButton } from '../../components/common/IconButton.js';
import { Row } from '../../components/common/Layout.js';
import { Loading } from '../../components/common/Loading.js';
import { CardList, CardRow } from '../../components/stock/CardList.js';
import { formatPhone } from '../../core/contacts/phone.js';
import { withProducts } from '../../core/stock/lines.js';
import { supplierRules } from '../../core/stock/stockRules.js';
import { useCatalogue } from '../../hooks/common/useCatalogue.js';
import { useForm } from '../../hooks/common/useForm.js';
import { useToast } from '../../hooks/common/useToast.js';
import { useOrderActions } from '../../hooks/stock/useOrderActions.js';
import { useOrders } from '../../hooks/stock/useOrders.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { Screen } from '../common/Screen.js';
import { OrderRow } from './OrderRow.js';
import { ProductFinder } from '../products/ProductFinder.js';

function SupplierDialog({ order, orders, onClose }) {
  const { t } = useTranslation();
  const form = useForm({
    rules: supplierRules,
    initial: order,
    onSave: (values) => orders.setSupplier(order.id, values).then(onClose),
  });
  return (
    <FormDialog form={form} title={t('stock.order.supplier')} onClose={onClose}>
      <FormField autoFocus form={form} name="supplier" label={t('common.name')} autoCapitalize="words" />
      <FormField form={form} name="phone" kind="phone" label={t('common.phone')} />
    </FormDialog>
  );
}

function StockOrder({ order, orders, navigation }) {
  const { t } = useTranslation();
  const toast = useToast();
  const { catalogue, state } = useCatalogue();
  const [editingSupplier, setEditingSupplier] = useState(false);
  const [addedId, setAddedId] = useState(null);
  const lines = state.loaded ? withProducts(order.lines, catalogue.get) : [];
  const actions = useOrderActions(order, lines);

  function add({ id }) {
    setAddedId(id);
    orders.addLine(order.id, id).catch(toast.fail);
  }

  const renderLine = ({ item: line }) => (
    <OrderRow
      line={line}
      justAdded={line.productId === addedId}
      onChange={(qtyMilli) => orders.setQuantity(order.id, line.productId, qtyMilli).catch(toast.fail)}
      onRemove={() => orders.removeLine(order.id, line.productId).catch(toast.fail)}
    />
  );
  const supplier = (
    <CardRow
      chevron
      icon="person-outline"
      title={order.supplier ?? t('stock.order.noSupplier')}
      subtitle={order.phone && formatPhone(order.phone)}
      onPress={() => setEditingSupplier(true)}
    />
  );
  const receive = async () => (await actions.receive()) && navigation.replace('Delivery');
  const remove = async () => (await actions.remove()) && navigation.goBack();
  const footer = lines.length > 0 && (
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
      <Button kind="tinted" icon="download-outline" label={t('stock.order.receive')} onPress={receive} />
    </>
  );
  return (
    <Screen
      title={t('stock.order.title')}
      width="form"
      scroll={false}
      actions={
        <IconButton icon="trash-outline" tone="danger" label={t('stock.order.delete')} onPress={remove} />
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
        <SupplierDialog order={order} orders={orders} onClose={() => setEditingSupplier(false)} />
      )}
    </Screen>
  );
}

export function StockOrderScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { orders, query } = useOrders();
  const order = query.data?.find(({ id }) => id === route.params?.orderId);
  if (order) return <StockOrder order={order} orders={orders} navigation={navigation} />;
  const isGone = query.data && !query.isFetching;
  return (
    <Screen title={t('stock.order.title')}>
      {isGone ? (
        <EmptyState icon="cart-outline" message={t('stock.order.missing')} />
      ) : (
        <Loading query={query} />
      )}
    </Screen>
  );
}

import { FormField } from '../../components/common/FormField.js';
import { IconButton } from '../../components/common/IconButton.js';
import { Card } from '../../components/common/Layout.js';
import { Sides } from '../../components/common/Sides.js';
import { supplierRules } from '../../core/purchases/purchaseRules.js';
import { USUAL_EVERY_DAYS, USUAL_LEAD_DAYS } from '../../core/stock/demand.js';
import { useAttempt } from '../../hooks/common/useAttempt.js';
import { useConfirm } from '../../hooks/common/useConfirm.js';
import { useForm } from '../../hooks/common/useForm.js';
import { useSupplier, useSupplierActions } from '../../hooks/purchases/useSuppliers.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { FormScreen } from '../common/FormScreen.js';
import { RecordGate } from '../common/RecordGate.js';

function SupplierForm({ supplier, navigation }) {
  const { t } = useTranslation();
  const suppliers = useSupplierActions();
  const confirm = useConfirm();
  const { attempt } = useAttempt();
  const form = useForm({
    rules: supplierRules,
    initial: supplier,
    async onSave(values, edited) {
      await (supplier ? suppliers.update(supplier.id, edited) : suppliers.add(values));
      navigation.goBack();
    },
  });

  async function remove() {
    const agreed = await confirm({
      title: t('suppliers.deleteTitle', { name: supplier.name }),
      message: t('suppliers.deleteMessage'),
      confirmLabel: t('common.delete'),
      tone: 'danger',
    });
    if (agreed && (await attempt(() => suppliers.remove(supplier.id)))) navigation.popTo('Purchases');
  }

  const days = (name, usual) => (
    <FormField
      form={form}
      name={name}
      kind="number"
      label={t(`suppliers.${name}`)}
      hint={t(`suppliers.${name}Hint`, { usual })}
    />
  );
  return (
    <FormScreen
      width="list"
      form={form}
      title={t(supplier ? 'suppliers.edit' : 'suppliers.new')}
      actions={
        supplier && (
          <IconButton icon="trash-outline" tone="danger" label={t('common.delete')} onPress={remove} />
        )
      }
    >
      <Sides>
        <Card>
          <FormField
            autoFocus={!supplier}
            form={form}
            name="name"
            label={t('common.name')}
            autoCapitalize="words"
          />
          <FormField form={form} name="phone" kind="phone" label={t('common.phone')} />
          <FormField form={form} name="gstin" kind="code" label={t('suppliers.gstin')} />
          <FormField
            form={form}
            name="openingPaise"
            kind="amount"
            label={t('suppliers.entries.supplier_opening')}
            hint={t('suppliers.openingHint')}
          />
        </Card>
        <Card>
          {days('leadDays', USUAL_LEAD_DAYS)}
          {days('everyDays', USUAL_EVERY_DAYS)}
        </Card>
      </Sides>
    </FormScreen>
  );
}

export function SupplierFormScreen({ route, navigation }) {
  const { t } = useTranslation();
  const supplierId = route.params?.supplierId;
  const query = useSupplier(supplierId);
  if (!supplierId) return <SupplierForm navigation={navigation} />;
  return (
    <RecordGate query={query} title={t('suppliers.edit')} missing={t('suppliers.missing')}>
      {(supplier) => <SupplierForm supplier={supplier} navigation={navigation} />}
    </RecordGate>
  );
}

import { useState } from 'react';
import { Button } from '../../components/common/Button.js';
import { readScan } from '../../core/products/scannedCode.js';
import { useConfirm } from '../../hooks/common/useConfirm.js';
import { useToast } from '../../hooks/common/useToast.js';
import { useProductActions } from '../../hooks/products/useProductActions.js';
import { useProductForm } from '../../hooks/products/useProductForm.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { FormScreen } from '../common/FormScreen.js';
import { GiveCodeDialog } from './codes/GiveCodeDialog.js';
import { ProductFields } from './form/ProductFields.js';
import { WithProduct } from './WithProduct.js';

function HaveItButton({ code, onGiven }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button kind="tinted" icon="search" label={t('products.haveIt')} onPress={() => setOpen(true)} />
      {isOpen && <GiveCodeDialog code={code} onGiven={onGiven} onClose={() => setOpen(false)} />}
    </>
  );
}

function ProductForm({ product, prefill, navigation }) {
  const { t } = useTranslation();
  const toast = useToast();
  const confirm = useConfirm();
  const products = useProductActions();
  const { form, gstCharged, shown } = useProductForm({
    product,
    prefill,
    onSaved(name) {
      toast.show(t('products.saved', { name }), { tone: 'success' });
      navigation.goBack();
    },
  });

  async function remove() {
    const agreed = await confirm({
      title: t('products.deleteTitle', { name: product.name }),
      message: t('products.deleteMessage'),
      confirmLabel: t('common.delete'),
      tone: 'danger',
    });
    if (!agreed) return;
    try {
      await products.remove(product.id);
      toast.show(t('products.deleted', { name: product.name }));
      navigation.popTo('Tabs', { screen: 'Products' });
    } catch (error) {
      toast.fail(error);
    }
  }

  return (
    <FormScreen width="list" form={form} title={t(product ? 'products.edit' : 'products.add')}>
      {prefill?.barcode ? <HaveItButton code={prefill.barcode} onGiven={() => navigation.goBack()} /> : null}
      <ProductFields form={form} gstCharged={gstCharged} shown={shown} />
      {product && (
        <Button
          kind="tinted"
          tone="danger"
          icon="trash-outline"
          label={t('products.delete')}
          onPress={remove}
        />
      )}
    </FormScreen>
  );
}

// Params: `productId` to edit, or a `name` or `barcode` for a new product to start from.
export function ProductFormScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { productId, name, barcode } = route.params ?? {};
  if (!productId)
    return (
      <ProductForm prefill={{ name, barcode: barcode && readScan(barcode).code }} navigation={navigation} />
    );
  return (
    <WithProduct productId={productId} title={t('products.edit')}>
      {(product) => <ProductForm product={product} navigation={navigation} />}
    </WithProduct>
  );
}

import { isWeighed } from '../../../core/products/codes.js';
import { readScan } from '../../../core/products/scannedCode.js';
import { useToast } from '../../../hooks/common/useToast.js';
import { useProductActions } from '../../../hooks/products/useProductActions.js';
import { useScaleLabels } from '../../../hooks/products/useScaleLabels.js';
import { useTranslation } from '../../../locales/useTranslation.js';
import { ProductChoiceDialog } from '../ProductChoiceDialog.js';

const lacksCode = (product) => product.barcodes.length === 0 && !isWeighed(product);

// Gives a scanned `code` to a product that the shop has. For a scale's `label`, it gives the item number instead.
export function GiveCodeDialog({ code, label, onGiven, onClose }) {
  const { t } = useTranslation();
  const toast = useToast();
  const products = useProductActions();
  const scaleLabels = useScaleLabels();

  async function give({ product, pack }) {
    await (label
      ? scaleLabels.assign(label, product)
      : products.addCode(product.id, code, { packId: pack?.id }));
    const values = { name: product.name, item: label?.item };
    toast.show(t(label ? 'products.scale.saved' : 'products.codeSaved', values), { tone: 'success' });
    await onGiven(product);
  }

  return (
    <ProductChoiceDialog
      note={label ? t('products.scale.item', label) : readScan(code).code}
      isLikely={label ? isWeighed : lacksCode}
      withPacks={!label}
      onPick={give}
      onClose={onClose}
    />
  );
}

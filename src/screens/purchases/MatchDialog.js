import { useState } from 'react';
import { Button } from '../../components/common/Button.js';
import { Dialog } from '../../components/common/Dialog.js';
import { FormDialog } from '../../components/common/FormDialog.js';
import { FormField } from '../../components/common/FormField.js';
import { SearchBox } from '../../components/common/SearchBox.js';
import { Text } from '../../components/common/Text.js';
import { aboveZero, quantity, required } from '../../core/forms/rules.js';
import { formatRupeesShort } from '../../core/money/format.js';
import { isMatched, newProductOf, packForUnit } from '../../core/purchases/billFile.js';
import { useCatalogue } from '../../hooks/common/useCatalogue.js';
import { useForm } from '../../hooks/common/useForm.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { quantityText, unitText } from '../../utils/quantityText.js';
import { NewProductForm } from '../billing/NewProductDialog.js';
import { ProductCardRow } from '../products/ProductCardRow.js';

const MOST_SHOWN = 8;

const PACK_SIZE_RULES = { factorMilli: aboveZero(required(quantity())) };

function PackSizeDialog({ row, product, onChoose, onOther, onClose }) {
  const { t } = useTranslation();
  const form = useForm({
    rules: PACK_SIZE_RULES,
    onSave: ({ factorMilli }) =>
      onChoose(product, factorMilli === 1000 ? null : { name: row.unit ?? 'box', factorMilli }),
  });
  return (
    <FormDialog
      form={form}
      title={product.name}
      saveLabel={t('common.done')}
      action={
        <Button
          grow
          kind="outlined"
          tone="neutral"
          label={t('purchases.file.otherProduct')}
          onPress={onOther}
        />
      }
      onClose={onClose}
    >
      <FormField
        autoFocus
        form={form}
        name="factorMilli"
        kind="number"
        label={t('purchases.file.packSize', { one: quantityText(t, 1000, row.unit ?? '').trim() })}
        suffix={unitText(t, product.unit)}
      />
    </FormDialog>
  );
}

export function MatchDialog({ match, onChoose, onClose }) {
  const { t } = useTranslation();
  const { catalogue } = useCatalogue();
  const { row } = match;
  const [text, setText] = useState(row.name);
  const [sizing, setSizing] = useState(isMatched(match) ? null : match.product);
  const [isAdding, setAdding] = useState(false);
  if (sizing)
    return (
      <PackSizeDialog
        row={row}
        product={sizing}
        onChoose={onChoose}
        onOther={() => setSizing(null)}
        onClose={onClose}
      />
    );

  function pick(product) {
    setAdding(false);
    const pack = packForUnit(row.unit, product);
    if (pack === undefined) setSizing(product);
    else onChoose(product, pack);
  }

  // The short form asks for no stock, which the delivery would add a second time.
  if (isAdding)
    return (
      <NewProductForm
        initial={newProductOf(row)}
        saveLabel={t('common.save')}
        onSaved={pick}
        onClose={() => setAdding(false)}
      >
        <Text tone="neutral">{t('imports.yourPrice')}</Text>
      </NewProductForm>
    );

  const found = catalogue.search(text, MOST_SHOWN);
  const actions = (
    <>
      <Button
        grow
        kind="outlined"
        tone="neutral"
        label={t('stock.order.leaveOut')}
        onPress={() => onChoose(null)}
      />
      <Button grow kind="tinted" label={t('purchases.file.newProduct')} onPress={() => setAdding(true)} />
    </>
  );
  return (
    <Dialog
      tall
      title={row.name}
      header={<SearchBox label={t('purchases.file.search')} value={text} onChange={setText} />}
      actions={actions}
      onClose={onClose}
    >
      {found.map((product) => (
        <ProductCardRow key={product.id} product={product} onPress={() => pick(product)}>
          <Text variant="strong">{formatRupeesShort(product.salePricePaise)}</Text>
        </ProductCardRow>
      ))}
      {found.length === 0 && <Text tone="neutral">{t('purchases.file.noMatch')}</Text>}
      {match.product && (
        <Button
          small
          kind="plain"
          label={t('purchases.file.byTheBox')}
          onPress={() => setSizing(match.product)}
        />
      )}
    </Dialog>
  );
}

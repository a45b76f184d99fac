import { useState } from 'react';
import { Dialog } from '../../components/common/Dialog.js';
import { FormDialog } from '../../components/common/FormDialog.js';
import { FormField } from '../../components/common/FormField.js';
import { Column } from '../../components/common/Layout.js';
import { SearchBox } from '../../components/common/SearchBox.js';
import { Segments } from '../../components/common/Segments.js';
import { Text } from '../../components/common/Text.js';
import { useHsnForm } from '../../hooks/accountant/useAccountant.js';
import { useTranslation } from '../../locales/useTranslation.js';

const MOST_SHOWN = 30;

export function HsnDialog({ product: { productId, name }, onClose }) {
  const { t } = useTranslation();
  const form = useHsnForm(productId, onClose);
  return (
    <FormDialog form={form} title={name} onClose={onClose}>
      <FormField
        autoFocus
        form={form}
        name="hsn"
        inputMode="numeric"
        label={t('sheets.headings.hsn')}
        hint={t('accountant.hsnHint')}
      />
    </FormDialog>
  );
}

export function SupplyKindsDialog({ products, onChoose, onClose }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const found = products.filter(({ name }) => name.toLowerCase().includes(text.trim().toLowerCase()));
  const search = <SearchBox label={t('accountant.search')} value={text} onChange={setText} />;
  return (
    <Dialog tall title={t('accountant.untaxed')} header={search} onClose={onClose}>
      {found.slice(0, MOST_SHOWN).map(({ productId, name, kinds, supplyKind }) => (
        <Column key={productId} gap="xs">
          <Text>{name}</Text>
          <Segments
            label={name}
            options={kinds.map((value) => ({ value, label: t(`accountant.kinds.${value}`) }))}
            value={supplyKind}
            onChange={(kind) => onChoose(productId, kind)}
          />
        </Column>
      ))}
      {(found.length === 0 || found.length > MOST_SHOWN) && (
        <Text center tone="muted">
          {t(found.length === 0 ? 'common.noMatch' : 'common.searchForMore')}
        </Text>
      )}
    </Dialog>
  );
}

import { useState } from 'react';
import { Button } from '../../components/common/Button.js';
import { Dialog } from '../../components/common/Dialog.js';
import { Field } from '../../components/common/Field.js';
import { Card } from '../../components/common/Layout.js';
import { ListRow } from '../../components/common/ListRow.js';
import { Text } from '../../components/common/Text.js';
import { BalanceBadge, BalanceRow } from '../../components/khata/BalanceBadge.js';
import { formatPhone } from '../../core/contacts/phone.js';
import { useMerging } from '../../hooks/khata/useMerging.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { CustomerChooser } from './CustomerChooser.js';

export function MergeDialog({ customer, onClose }) {
  const { t } = useTranslation();
  const { merge, busy } = useMerging(customer.id);
  const [other, setOther] = useState(null);
  const [keepsOther, setKeepsOther] = useState(false);

  // Bills take the details of the one who is kept, so that is the one with a GSTIN or a phone.
  function choose(chosen) {
    const worth = ({ gstin, phone }) => (gstin ? 2 : 0) + (phone ? 1 : 0);
    setOther(chosen);
    setKeepsOther(worth(chosen) > worth(customer));
  }

  if (!other)
    return (
      <CustomerChooser title={t('customers.merge')} twinOf={customer} onChoose={choose} onClose={onClose} />
    );
  const [gone, kept] = keepsOther ? [customer, other] : [other, customer];
  const save = async () => (await merge(gone, kept)) && onClose();
  return (
    <Dialog
      title={t('customers.mergeTitle')}
      actions={<Button grow label={t('customers.mergeNow')} busy={busy} onPress={save} />}
      onClose={onClose}
    >
      <Field label={t('customers.mergeKeep')}>
        <Card flush role="radiogroup" aria-label={t('customers.mergeKeep')}>
          {[customer, other].map((one) => (
            <ListRow
              key={one.id}
              role="radio"
              aria-checked={one === kept}
              icon={one === kept ? 'radio-button-on' : 'radio-button-off'}
              tone={one === kept ? 'primary' : undefined}
              title={one.name}
              subtitle={one.phone && formatPhone(one.phone)}
              right={<BalanceBadge balancePaise={one.balancePaise} />}
              onPress={() => setKeepsOther(one === other)}
            />
          ))}
        </Card>
      </Field>
      <BalanceRow label={t('khata.afterThis')} balancePaise={customer.balancePaise + other.balancePaise} />
      <Text variant="caption" tone="muted">
        {t('customers.mergeMessage')}
      </Text>
    </Dialog>
  );
}

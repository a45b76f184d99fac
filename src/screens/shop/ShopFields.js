import { ChipsField } from '../../components/common/ChipsField.js';
import { FormField } from '../../components/common/FormField.js';
import { Card } from '../../components/common/Layout.js';
import { Sides } from '../../components/common/Sides.js';
import { StateField } from '../../components/common/StateField.js';
import { SwitchField } from '../../components/common/SwitchField.js';
import { Text } from '../../components/common/Text.js';
import { useFormValue } from '../../hooks/common/useForm.js';
import { useTranslation } from '../../locales/useTranslation.js';

export function ShopFields({ form, isNew }) {
  const { t } = useTranslation();
  const gstRegistered = useFormValue(form, 'gstRegistered');
  const widths = [58, 80].map((value) => ({ value, label: t('shop.millimetres', { value }) }));
  const field = (name) => ({ form, name, label: t(`shop.${name}`) });
  return (
    <Sides>
      <>
        <Card>
          <FormField {...field('name')} autoFocus={isNew} autoCapitalize="words" />
          <FormField {...field('stateCode')} as={StateField} />
        </Card>
        {isNew && <Text tone="neutral">{t('shop.restOptional')}</Text>}
        <Card>
          <FormField {...field('gstRegistered')} as={SwitchField} />
          {gstRegistered && (
            <FormField {...field('composition')} as={SwitchField} hint={t('shop.compositionHint')} />
          )}
          <FormField {...field('gstin')} kind="code" hint={gstRegistered && t('shop.gstinHint')} />
        </Card>
      </>
      <>
        <Card>
          <FormField {...field('address')} multiline />
          <FormField {...field('phone')} kind="phone" />
          <FormField {...field('upiId')} inputMode="email" autoCapitalize="none" hint={t('shop.upiIdHint')} />
        </Card>
        <Card>
          <FormField {...field('billPrefix')} kind="code" hint={t('shop.billPrefixHint')} />
          <FormField {...field('footer')} />
          <FormField {...field('paperWidth')} as={ChipsField} options={widths} />
        </Card>
      </>
    </Sides>
  );
}

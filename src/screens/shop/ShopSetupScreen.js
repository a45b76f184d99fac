import { Page } from '../../components/common/Page.js';
import { useShopForm } from '../../hooks/shop/useShopForm.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { FormFooter } from '../common/FormScreen.js';
import { LanguageChips } from '../common/LanguageChips.js';
import { ShopFields } from './ShopFields.js';

export function ShopSetupScreen({ actions }) {
  const { t } = useTranslation();
  const form = useShopForm();
  return (
    <Page
      title={t('shop.setupTitle')}
      actions={actions}
      footer={<FormFooter form={form} saveLabel={t('shop.start')} />}
    >
      <LanguageChips />
      <ShopFields isNew form={form} />
    </Page>
  );
}

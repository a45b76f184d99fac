import { useShopForm } from '../../hooks/shop/useShopForm.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { FormScreen } from '../common/FormScreen.js';
import { ShopFields } from './ShopFields.js';

export function ShopProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const form = useShopForm(navigation.goBack);
  return (
    <FormScreen width="list" form={form} title={t('shop.profileTitle')}>
      <ShopFields form={form} />
    </FormScreen>
  );
}

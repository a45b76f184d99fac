import { shopRules } from '../../core/shop/shopRules.js';
import { createShopProfile } from '../../services/shop/shopProfile.js';
import { useDeviceSetting } from '../common/useDeviceSettings.js';
import { useForm } from '../common/useForm.js';
import { useService } from '../common/useService.js';
import { useShop } from '../common/useShop.js';

export function useShopForm(onSaved) {
  const shop = useShop();
  const shopProfile = useService(createShopProfile);
  const [paperWidth, setPaperWidth] = useDeviceSetting('paperWidth');
  const [language] = useDeviceSetting('language');
  return useForm({
    rules: shopRules,
    initial: { ...shop, paperWidth },
    async onSave(values, edited) {
      await shopProfile.save(shop ? edited : { ...values, language });
      await setPaperWidth(values.paperWidth);
      onSaved?.();
    },
  });
}

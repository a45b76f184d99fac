import { useTranslation } from '../../locales/useTranslation.js';
import { createSampleCatalogue } from '../../services/products/sampleCatalogue.js';
import { useConfirm } from '../common/useConfirm.js';
import { useService } from '../common/useService.js';
import { useStoreQuery } from '../common/useStoreQuery.js';
import { useAttempt } from '../common/useAttempt.js';

// `add` and `remove` show their own questions and failures.
export function useSampleCatalogue() {
  const { t, i18n } = useTranslation();
  const samples = useService(createSampleCatalogue);
  const confirm = useConfirm();
  const { attempt, busy } = useAttempt();
  const { data } = useStoreQuery({ key: ['samplesPresent'], watch: ['products'], read: samples.isPresent });

  const add = () =>
    attempt(async () => {
      const { sampleProducts } = await import('../../core/products/sampleProducts.js');
      await samples.add(sampleProducts(i18n.language));
    });

  async function remove() {
    const agreed = await confirm({
      title: t('products.removeSamplesTitle'),
      message: t('products.removeSamplesMessage'),
      confirmLabel: t('common.remove'),
      tone: 'danger',
    });
    return agreed && attempt(samples.remove);
  }

  return { present: data === true, add, remove, busy };
}

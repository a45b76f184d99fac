import { Banner } from '../../components/common/Banner.js';
import { useCounter } from '../../hooks/billing/useCounter.js';
import { useTranslation } from '../../locales/useTranslation.js';

const MOST_SHOWN = 3;

// What changed in the cart without the owner's hand.
export function Notices({ notices, style }) {
  const { t } = useTranslation();
  const { dismissNotices } = useCounter();
  if (notices.length === 0) return null;
  const texts = notices.slice(0, MOST_SHOWN).map(({ key, values }) => t(key, values));
  const count = notices.length - MOST_SHOWN;
  return (
    <Banner
      tone="warning"
      message={texts.join('\n')}
      action={{
        label: count > 0 ? t('billing.notices.more', { count }) : t('common.ok'),
        onPress: () => dismissNotices(MOST_SHOWN),
      }}
      style={style}
    />
  );
}

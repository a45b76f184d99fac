import { EmptyState } from '../../components/common/EmptyState.js';
import { Loading } from '../../components/common/Loading.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { Screen } from '../common/Screen.js';

export function NoBill({ query }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('bills.bill')}>
      {query.data === null ? (
        <EmptyState icon="receipt-outline" message={t('bills.notFound')} />
      ) : (
        <Loading query={query} />
      )}
    </Screen>
  );
}

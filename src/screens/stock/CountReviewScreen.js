import { StyleSheet } from 'react-native';
import { AmountRow } from '../../components/common/AmountRow.js';
import { Button } from '../../components/common/Button.js';
import { Card } from '../../components/common/Layout.js';
import { Loading } from '../../components/common/Loading.js';
import { Text } from '../../components/common/Text.js';
import { CardList } from '../../components/stock/CardList.js';
import { NoCostNote } from '../../components/stock/NoCostNote.js';
import { reviewCount } from '../../core/stock/countReview.js';
import { useToast } from '../../hooks/common/useToast.js';
import { useAttempt } from '../../hooks/common/useAttempt.js';
import { useShelfCount } from '../../hooks/stock/useShelfCount.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { space } from '../../styles/theme.js';
import { Screen } from '../common/Screen.js';
import { CountRow } from './CountRow.js';

function Totals({ review }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.totals}>
      <Text variant="section">
        {t('stock.count.summary', { different: review.different.length, matching: review.matchCount })}
      </Text>
      <AmountRow label={t('stock.count.short')} paise={review.shortPaise} />
      <AmountRow label={t('stock.count.extra')} paise={review.extraPaise} />
      <AmountRow
        variant="price"
        testID="count-difference"
        label={t('stock.count.net')}
        paise={review.valuePaise}
        tone={review.valuePaise < 0 ? 'danger' : undefined}
      />
      <NoCostNote count={review.unknownCount} />
      <Text variant="caption" tone="neutral">
        {t('stock.count.salesKept')}
      </Text>
    </Card>
  );
}

export function CountReviewScreen({ navigation }) {
  const { t } = useTranslation();
  const toast = useToast();
  const { count, query } = useShelfCount();
  const { attempt, busy } = useAttempt();
  const review = query.data && reviewCount(query.data);

  const apply = () =>
    attempt(async () => {
      const applied = await count.apply();
      if (applied > 0) toast.show(t('stock.count.applied', { count: applied }), { tone: 'success' });
      navigation.popTo('Tabs', { screen: 'Products' });
    });

  const footer = query.data?.length > 0 && (
    <Button label={t('stock.count.apply')} busy={busy} onPress={apply} />
  );
  return (
    <Screen title={t('stock.count.reviewTitle')} width="form" scroll={false} footer={footer}>
      {review ? (
        <CardList
          data={review.different}
          keyExtractor={({ productId }) => productId}
          renderItem={({ item }) => <CountRow line={item} />}
          ListHeaderComponent={<Totals review={review} />}
        />
      ) : (
        <Loading query={query} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  totals: { marginTop: space.sm, gap: space.sm },
});

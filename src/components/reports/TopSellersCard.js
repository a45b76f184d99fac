import { StyleSheet } from 'react-native';
import { formatRupeesShort } from '../../core/money/format.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { radius, tones } from '../../styles/theme.js';
import { quantityText } from '../../utils/quantityText.js';
import { Card, Column, Row } from '../common/Layout.js';
import { View } from '../common/primitives';
import { ProductName } from '../common/ProductName.js';
import { Segments } from '../common/Segments.js';
import { Text } from '../common/Text.js';
import { Figures } from './Figures.js';
import { SectionTitle } from './SectionCard.js';

const LONGEST_NAME = 40;
const RANKINGS = ['quantity', 'revenue'];

function SellerRow({ seller, rank, ranking }) {
  const { t } = useTranslation();
  const figures = [quantityText(t, seller.qtyMilli, seller.unit), formatRupeesShort(seller.revenuePaise)];
  const [ranked, other] = ranking === 'quantity' ? figures : figures.reverse();
  return (
    <Row gap="md" testID="topSeller">
      <View style={styles.rank}>
        <Text variant="small" tone="primary">
          {rank}
        </Text>
      </View>
      <ProductName grow name={seller.name} most={LONGEST_NAME} />
      <View style={styles.figures}>
        <Text variant="strong">{ranked}</Text>
        <Text variant="small" tone="muted">
          {other}
        </Text>
      </View>
    </Row>
  );
}

// `sellers` is a query whose data holds a list for each ranking.
export function TopSellersCard({ title, sellers, ranking, onRank }) {
  const { t } = useTranslation();
  const options = RANKINGS.map((value) => ({ value, label: t(`reports.rankings.${value}`) }));
  return (
    <Card>
      <SectionTitle>{title}</SectionTitle>
      <Segments label={t('reports.rankBy')} options={options} value={ranking} onChange={onRank} />
      <Figures query={sellers}>
        {(lists) => (
          <Column>
            {lists[ranking].map((seller, at) => (
              <SellerRow key={at} seller={seller} rank={at + 1} ranking={ranking} />
            ))}
          </Column>
        )}
      </Figures>
    </Card>
  );
}

const styles = StyleSheet.create({
  rank: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: tones.primary.tint,
  },
  figures: { maxWidth: '45%', alignItems: 'flex-end' },
});

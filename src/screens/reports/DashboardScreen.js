import chunk from 'lodash/chunk.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { Icon } from '../../components/common/Icon.js';
import { Card, Column, Row } from '../../components/common/Layout.js';
import { ListRow } from '../../components/common/ListRow.js';
import { Loading } from '../../components/common/Loading.js';
import { Pill } from '../../components/common/Pill.js';
import { Text } from '../../components/common/Text.js';
import { Touchable } from '../../components/common/Touchable.js';
import { CardColumns } from '../../components/reports/CardColumns.js';
import { FigureTiles } from '../../components/reports/FigureTiles.js';
import { SalesChart } from '../../components/reports/SalesChart.js';
import { TopSellersCard } from '../../components/reports/TopSellersCard.js';
import { formatCount, formatRupeesShort } from '../../core/money/format.js';
import { useIsWide } from '../../hooks/common/useIsWide.js';
import { useDashboard } from '../../hooks/reports/useReports.js';
import { useLowStockCount } from '../../hooks/stock/useLowStockCount.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { size, space } from '../../styles/theme.js';
import { Screen } from '../common/Screen.js';

function Today({ figures: { sales, creditGivenPaise, collected }, wide, onPress }) {
  const { t } = useTranslation();
  const tile = (id, value, tone) => ({ id, label: t(`reports.${id}`), value, tone });
  const tiles = [
    tile('sales', formatRupeesShort(sales.netPaise), 'primary'),
    tile('bills', formatCount(sales.billCount)),
    tile('creditGiven', formatRupeesShort(creditGivenPaise), creditGivenPaise > 0 ? 'danger' : 'text'),
    tile('collected', formatRupeesShort(collected.totalPaise), collected.totalPaise > 0 ? 'success' : 'text'),
  ];
  return (
    <Column gap="none">
      <Touchable label={t('dashboard.openSummary')} onPress={onPress} style={styles.today}>
        <Text grow variant="section">
          {t('common.today')}
        </Text>
        <Text variant="label" tone="primary">
          {t('reports.summaryTitle')}
        </Text>
        <Icon name="chevron-forward" size={18} tone="primary" />
      </Touchable>
      <FigureTiles tiles={tiles} wide={wide} />
    </Column>
  );
}

function LowStockCard({ onPress }) {
  const { t } = useTranslation();
  const count = useLowStockCount();
  return (
    <Card flush>
      <ListRow
        chevron
        left={
          <Icon
            name={count > 0 ? 'warning-outline' : 'checkmark-circle-outline'}
            tone={count > 0 ? 'warning' : 'success'}
          />
        }
        title={t(count > 0 ? 'dashboard.lowStock' : 'dashboard.stockFine')}
        right={count > 0 && <Pill solid tone="danger" label={formatCount(count)} />}
        testID="lowStockCard"
        onPress={onPress}
        style={styles.onlyRow}
      />
    </Card>
  );
}

// The children are cards that go before the chart.
function LastWeek({ days, sellers, wide, onBill, children }) {
  const { t } = useTranslation();
  const [ranking, setRanking] = useState('quantity');
  const hasSold = days.some(({ billCount }) => billCount > 0);
  return (
    <CardColumns wide={wide}>
      <Column>
        {children}
        {hasSold && <SalesChart title={t('dashboard.week')} days={days} />}
      </Column>
      {hasSold ? (
        <TopSellersCard
          title={t('dashboard.topProducts')}
          sellers={sellers}
          ranking={ranking}
          onRank={setRanking}
        />
      ) : (
        <Card flush>
          <EmptyState
            icon="bar-chart-outline"
            message={t('dashboard.firstSale')}
            action={{ label: t('dashboard.startBilling'), onPress: onBill }}
          />
        </Card>
      )}
    </CardColumns>
  );
}

const LINKS = [
  ['Reports', 'document-text-outline', 'reports.title'],
  ['Expenses', 'wallet-outline', 'expenses.title'],
  ['Drawer', 'cash-outline', 'drawer.closeDay'],
  ['Accountant', 'briefcase-outline', 'accountant.short'],
];

export function DashboardScreen({ navigation }) {
  const { t } = useTranslation();
  const wide = useIsWide();
  const { figures, sellers } = useDashboard();
  const open = (name) => () => navigation.navigate(name);
  return (
    <Screen title={t('tabs.Dashboard')}>
      {figures.data ? (
        <Column style={styles.body}>
          <Today figures={figures.data.today} wide={wide} onPress={open('DailySummary')} />
          <Column gap="sm">
            {chunk(LINKS, wide ? LINKS.length : 2).map((links, at) => (
              <Row key={at} gap="md" style={styles.links}>
                {links.map(([name, icon, key]) => (
                  <Button
                    grow
                    small
                    key={name}
                    kind="tinted"
                    icon={icon}
                    label={t(key)}
                    onPress={open(name)}
                  />
                ))}
              </Row>
            ))}
          </Column>
          <LastWeek days={figures.data.days} sellers={sellers} wide={wide} onBill={open('Billing')}>
            <LowStockCard onPress={open('LowStock')} />
          </LastWeek>
        </Column>
      ) : (
        <Loading query={figures} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  links: { alignItems: 'stretch' },
  // The "Today" row brings its own space.
  body: { marginTop: -space.md },
  today: { minHeight: size.target, flexDirection: 'row', alignItems: 'center' },
  onlyRow: { minHeight: size.target, borderBottomWidth: 0 },
});

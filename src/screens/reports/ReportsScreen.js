import { useState } from 'react';
import { Banner } from '../../components/common/Banner.js';
import { Button } from '../../components/common/Button.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { Column } from '../../components/common/Layout.js';
import { PeriodPicker } from '../../components/dates/PeriodPicker.js';
import { CardColumns } from '../../components/reports/CardColumns.js';
import { Figures } from '../../components/reports/Figures.js';
import { FigureTiles } from '../../components/reports/FigureTiles.js';
import { resultTone, SectionCard } from '../../components/reports/SectionCard.js';
import { TopSellersCard } from '../../components/reports/TopSellersCard.js';
import { PERIOD_KINDS } from '../../core/calendar/periods.js';
import { formatRupeesShort } from '../../core/money/format.js';
import { hasActivity } from '../../core/reports/figures.js';
import { figureText, profitLabel, reportSections, uncostedNote } from '../../core/reports/sections.js';
import { useIsWide } from '../../hooks/common/useIsWide.js';
import { useShop } from '../../hooks/common/useShop.js';
import { usePeriod } from '../../hooks/dates/usePeriod.js';
import { useReport } from '../../hooks/reports/useReports.js';
import { useShareReport } from '../../hooks/reports/useShareReport.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { isCurrent } from '../../utils/isCurrent.js';
import { Screen } from '../common/Screen.js';

function tilesOf(t, { sales, returns, profit: { grossPaise, netPaise }, expenses }) {
  const tile = (id, label, paise, tone) => ({
    id,
    label,
    value: figureText(t, paise, formatRupeesShort),
    tone,
  });
  return [
    tile(
      'totalSales',
      t(returns.count > 0 ? 'reports.netSales' : 'reports.sales'),
      sales.netPaise,
      'primary',
    ),
    tile('gross', profitLabel(t, 'gross', grossPaise), grossPaise),
    tile('expenses', t('expenses.title'), expenses.totalPaise),
    tile('net', profitLabel(t, 'net', netPaise), netPaise, resultTone(netPaise)),
  ];
}

function Report({ report, sellers, ranking, onRank, onItems }) {
  const { t } = useTranslation();
  const shop = useShop();
  const wide = useIsWide();
  if (!hasActivity(report)) return <EmptyState icon="document-text-outline" message={t('reports.empty')} />;
  return (
    <Column>
      <FigureTiles tiles={tilesOf(t, report)} wide={wide} />
      {report.profit.uncostedPaise > 0 && <Banner tone="warning" message={uncostedNote(t, report.profit)} />}
      {report.sales.billCount + report.returns.count > 0 && (
        <Button kind="tinted" icon="list-outline" label={t('reports.byItem')} onPress={onItems} />
      )}
      <CardColumns wide={wide}>
        {reportSections(t, report, shop).map((section) => (
          <SectionCard key={section.id} section={section} />
        ))}
        {report.sales.billCount > 0 && (
          <TopSellersCard
            title={t('reports.topSellers')}
            sellers={sellers}
            ranking={ranking}
            onRank={onRank}
          />
        )}
      </CardColumns>
    </Column>
  );
}

export function ReportsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const wide = useIsWide();
  const picker = usePeriod('day');
  const { figures, sellers } = useReport(picker.period);
  const [ranking, setRanking] = useState('quantity');
  const { share, busy } = useShareReport();
  const openItems = () => navigation.navigate('ItemSales', { period: route.params?.period ?? 'day' });
  const footer = (
    <Button
      icon="share-outline"
      label={t('reports.sharePdf')}
      busy={busy}
      disabled={!isCurrent(figures) || !isCurrent(sellers)}
      onPress={() => share({ ...figures.data, topSellers: sellers.data }, ranking)}
    />
  );
  return (
    <Screen title={t('reports.title')} footer={footer}>
      <PeriodPicker {...picker} kinds={PERIOD_KINDS} inRow={wide} />
      <Figures query={figures}>
        {(report) => (
          <Report
            report={report}
            sellers={sellers}
            ranking={ranking}
            onRank={setRanking}
            onItems={openItems}
          />
        )}
      </Figures>
      <Button
        kind="tinted"
        icon="briefcase-outline"
        label={t('accountant.title')}
        onPress={() => navigation.navigate('Accountant')}
      />
    </Screen>
  );
}

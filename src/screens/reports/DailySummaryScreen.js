import { Button } from '../../components/common/Button.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { PeriodPicker } from '../../components/dates/PeriodPicker.js';
import { CardColumns } from '../../components/reports/CardColumns.js';
import { Figures } from '../../components/reports/Figures.js';
import { SectionCard } from '../../components/reports/SectionCard.js';
import { hasActivity } from '../../core/reports/figures.js';
import { summarySections } from '../../core/reports/sections.js';
import { summarySlip } from '../../core/reports/summarySlip.js';
import { useIsWide } from '../../hooks/common/useIsWide.js';
import { useShop } from '../../hooks/common/useShop.js';
import { usePeriod } from '../../hooks/dates/usePeriod.js';
import { usePrintSlip } from '../../hooks/printing/usePrintSlip.js';
import { useSummary } from '../../hooks/reports/useReports.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { isCurrent } from '../../utils/isCurrent.js';
import { Screen } from '../common/Screen.js';

function Summary({ summary }) {
  const { t } = useTranslation();
  const wide = useIsWide();
  if (!hasActivity(summary)) return <EmptyState icon="today-outline" message={t('reports.emptyDay')} />;
  return (
    <CardColumns wide={wide}>
      {summarySections(t, summary).map((section) => (
        <SectionCard key={section.id} section={section} />
      ))}
    </CardColumns>
  );
}

export function DailySummaryScreen({ navigation, route }) {
  const { t } = useTranslation();
  const shop = useShop();
  const picker = usePeriod('day');
  const query = useSummary(picker.period);
  const { print, busy } = usePrintSlip();
  const title = t('reports.summaryTitle');
  const footer = (
    <Button
      icon="print-outline"
      label={t('reports.print')}
      busy={busy}
      disabled={!isCurrent(query)}
      onPress={() => print({ title, slip: summarySlip(t, shop, query.data) })}
    />
  );
  return (
    <Screen title={title} footer={footer}>
      <PeriodPicker {...picker} />
      <Button
        kind="tinted"
        icon="cash-outline"
        label={t('drawer.open')}
        onPress={() => navigation.navigate('Drawer', { period: route.params?.period ?? 'day' })}
      />
      <Figures query={query}>{(summary) => <Summary summary={summary} />}</Figures>
    </Screen>
  );
}

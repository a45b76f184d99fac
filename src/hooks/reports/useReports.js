import { createReports, ITEM_TOPICS, MONEY_TOPICS } from '../../services/reports/reports.js';
import { isCurrent } from '../../utils/isCurrent.js';
import { useService } from '../common/useService.js';
import { useStoreQuery } from '../common/useStoreQuery.js';
import { useToday } from '../common/useToday.js';

function useRead(name, argument, options) {
  const reports = useService(createReports);
  const read = () => reports[name](argument);
  return useStoreQuery({ key: [name, argument], watch: MONEY_TOPICS, read, ...options });
}

// The ranking waits for the figures, which are at the top of the page.
function useFiguresThenRanking(figuresName, rankingName, argument) {
  const figures = useRead(figuresName, argument);
  const sellers = useRead(rankingName, argument, { watch: ITEM_TOPICS, enabled: isCurrent(figures) });
  return { figures, sellers };
}

export const useDashboard = () => useFiguresThenRanking('dashboard', 'dashboardTopSellers', useToday());

export const useItemSales = (period) => useRead('itemSales', period, { watch: ITEM_TOPICS });

export const useSummary = (period) => useRead('summary', period);

export const useReport = (period) => useFiguresThenRanking('report', 'topSellers', period);

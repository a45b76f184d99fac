import { createReports } from '../../services/reports/reports.js';
import { isCurrent } from '../../utils/isCurrent.js';
import { useService } from '../common/useService.js';
import { useStoreQuery } from '../common/useStoreQuery.js';
import { useToday } from '../common/useToday.js';

const SALES = ['bills', 'billLines'];
const ALL_MONEY = [...SALES, 'ledgerEntries', 'expenses'];

function useRead(name, argument, options) {
  const reports = useService(createReports);
  const read = () => reports[name](argument);
  return useStoreQuery({ key: [name, argument], watch: ALL_MONEY, read, ...options });
}

// The ranking waits for the figures, which are at the top of the page.
function useFiguresThenRanking(figuresName, rankingName, argument) {
  const figures = useRead(figuresName, argument);
  const sellers = useRead(rankingName, argument, { watch: SALES, enabled: isCurrent(figures) });
  return { figures, sellers };
}

export const useDashboard = () => useFiguresThenRanking('dashboard', 'dashboardTopSellers', useToday());

export const useSummary = (period) => useRead('summary', period);

export const useReport = (period) => useFiguresThenRanking('report', 'topSellers', period);

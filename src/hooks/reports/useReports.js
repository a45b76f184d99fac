import { createReports } from '../../services/reports/reports.js';
import { useService } from '../common/useService.js';
import { useStoreQuery } from '../common/useStoreQuery.js';
import { useToday } from '../common/useToday.js';

const SOURCES = ['bills', 'billLines', 'ledgerEntries', 'expenses'];

function useFigures(name, argument) {
  const reports = useService(createReports);
  return useStoreQuery({ key: [name, argument], watch: SOURCES, read: () => reports[name](argument) });
}

export const useDashboard = () => useFigures('dashboard', useToday());

export const useSummary = (period) => useFigures('summary', period);

export const useReport = (period) => useFigures('report', period);

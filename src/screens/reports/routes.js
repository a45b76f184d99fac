export const REPORTS_ROUTES = ['DailySummary', 'Reports', 'ItemSales'];

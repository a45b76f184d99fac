export const printingRoutes = ['Printer'];

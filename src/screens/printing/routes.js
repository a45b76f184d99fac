export const PRINTING_ROUTES = ['Printer', 'Labels'];

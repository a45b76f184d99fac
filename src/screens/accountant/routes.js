export const ACCOUNTANT_ROUTES = ['Accountant'];

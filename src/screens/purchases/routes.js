export const PURCHASES_ROUTES = [];

export const PAYMENT_ROUTES = ['Payment'];

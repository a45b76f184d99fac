export const KHATA_ROUTES = ['CustomerDetail', 'CustomerForm'];

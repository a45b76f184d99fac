export const RETURNS_ROUTES = ['Return', 'ReturnDetail'];

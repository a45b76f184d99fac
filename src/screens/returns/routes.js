export const RETURNS_ROUTES = [];

export const stockRoutes = [];

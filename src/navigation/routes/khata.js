export const khataRoutes = [];

export const syncRoutes = ['Settings'];

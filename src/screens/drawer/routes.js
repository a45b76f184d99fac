export const DRAWER_ROUTES = ['Drawer'];

export const SETTINGS_ROUTES = ['Settings', 'JoinAccount'];

export const VOICE_ROUTES = [];

export const VOICE_ROUTES = ['LearnedWords'];

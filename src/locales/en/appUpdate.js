export const appUpdate = { ready: 'A new version is ready.', install: 'Update' };

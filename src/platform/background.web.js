// A closed page can't reach the database, so nothing runs after it.
export const background = {
  watchLeaving(listener) {
    const onVisibility = () => document.hidden && listener();
    document.addEventListener('visibilitychange', onVisibility);
    return () => document.removeEventListener('visibilitychange', onVisibility);
  },
  async setTaskOn() {},
};

// On Android a new version is a new APK, so there is never one to offer.
export const watchForUpdate = () => () => {};

// Android ends the app before it clears its data, and no earlier run can still hold the files.
export const openWhenFree = (open) => open();

export const watchFiles = async () => async () => null;

export const syncScreens = {};

export const syncBackground = [];

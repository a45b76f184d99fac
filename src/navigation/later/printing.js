export const printingScreens = {};

export const printingBackground = [];

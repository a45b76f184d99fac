export const stockScreens = {};

export const stockBackground = [];

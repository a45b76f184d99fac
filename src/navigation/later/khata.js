export const khataScreens = {};

export const khataBackground = [];

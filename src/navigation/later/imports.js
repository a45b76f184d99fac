export const importsScreens = {};

export const importsBackground = [];

export const returns = ``;

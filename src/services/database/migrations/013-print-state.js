export const printState = ``;

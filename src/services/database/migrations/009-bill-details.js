export const billDetails = ``;

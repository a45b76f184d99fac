export const packsAndCodes = ``;

export const fieldStamps = ``;

export const purchases = ``;

export const learnedWords = ``;

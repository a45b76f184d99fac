export const SEARCH_TABLES = {
  learnedWords: {
    word: 'text', // as `wordKey` spells it. The id follows it, so a word has one row on every device
    productId: 'text @meaning',
    learnedAt: 'integer @meaning',
    deleted: 'boolean @meaning',
  },
};

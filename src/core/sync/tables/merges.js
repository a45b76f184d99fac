export const MERGES_TABLES = {
  // Two customers or products that are one. No other row changes, so late rows join too, and it can be undone.
  merges: {
    tableName: 'text',
    goneId: 'text @merge',
    keptId: 'text @merge',
    mergedAt: 'integer @merge',
    undone: 'boolean @merge',
  },
};

export function createExpenses({ store, clock, newId }) {
  // Adds an expense, or with `id` edits one.
  const save = ({ id, ...fields }) =>
    store.write(async (tx) => {
      const start = id ? { id } : { id: newId(), createdAt: clock.now(), deleted: false };
      const [expense] = await tx.save('expenses', [{ ...fields, ...start }]);
      return expense;
    });

  return {
    save,
    remove: (id) => store.write((tx) => tx.save('expenses', [{ id, deleted: true }])),
    get: (id) => store.row('expenses', id),
    list: ({ from, to }) =>
      store.rows('expenses', 'WHERE day BETWEEN ? AND ? AND NOT deleted ORDER BY day DESC, createdAt DESC', [
        from,
        to,
      ]),
  };
}

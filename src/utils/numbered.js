// Lets a query name a value twice, as ?1. Gives [sql, params] with plain marks, which every SQLite driver takes.
export function numbered(sql, values) {
  const params = [];
  return [sql.replace(/\?(\d)/g, (_, number) => params.push(values[number - 1]) && '?'), params];
}

// Both engines limit the parameters of one statement, SQLite to 32,766. A batch of the largest rows must also fit in memory.
const ROWS_PER_STATEMENT = 125;

export function* inBatches(items) {
  for (let start = 0; start < items.length; start += ROWS_PER_STATEMENT) {
    yield items.slice(start, start + ROWS_PER_STATEMENT);
  }
}

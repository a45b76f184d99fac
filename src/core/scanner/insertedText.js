// What was typed to turn one text into the next. One character left over replaced a selection.
export function insertedText(before, after) {
  if (after.length === 1) return after;
  const length = after.length - before.length;
  if (length <= 0) return '';
  let start = 0;
  while (start < before.length && before[start] === after[start]) start += 1;
  return after.slice(start, start + length);
}

// What was put into one text to make the next. One character left over replaced a selection.
function insertion(before, after) {
  if (after.length === 1) return after;
  const length = after.length - before.length;
  if (length <= 0) return '';
  let start = 0;
  while (start < before.length && before[start] === after[start]) start += 1;
  return after.slice(start, start + length);
}

// The keys behind a field's report of its text, and the text that it should now have. While keys are coming,
// Android ignores a `value` that the app sets, and goes on from the text that it last `reported`.
export function readEdit({ value, reported, text }) {
  const typed = insertion(value, text);
  const isAhead =
    value !== reported && typed.length !== 1 && text.length > 1 && text.slice(0, -1) === reported;
  return isAhead ? { typed: text.at(-1), text: value + text.at(-1) } : { typed, text };
}

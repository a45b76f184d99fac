import { InputError } from '../InputError.js';
import { matchRows } from './matching.js';
import { byRow, rowError } from './rows.js';
import { looseNameKey } from './text.js';

// The answers that every question about a row's record has, beside the ids of its candidates.
export const AS_NEW = 'new';
export const SKIP = 'skip';

/**
 * What importing would do: an error for each row that may not go in, and an item for each other, with a `status`
 * of added, changed or unchanged, or else unsure or skipped, which do nothing.
 * `planItem(match, ask)` may throw an InputError. `ask({ kind, topic?, … })` adds one of the plan's `questions`,
 * and gives the owner's answer from `answers`, by the question's id, if there is one.
 */
export function planRows({ rows, errors }, { records, identity, answers = {} }, planItem) {
  const items = [];
  const questions = [];
  const refused = [];
  const counts = { added: 0, changed: 0, unchanged: 0 };
  const questionId = (row, topic) => `${topic} ${identity.keyOf(row)}`;

  function planMatch(match, ask) {
    const { row, held, joined, candidates } = match;
    if (joined) return { id: joined.id, status: 'unchanged', held: joined, patch: {}, result: joined };
    // A candidate that an earlier row has taken is no answer.
    const isValid = (answer) => [AS_NEW, SKIP, held?.id].includes(answer);
    const answer = candidates ? ask({ kind: 'match', candidates }, isValid) : AS_NEW;
    return answer && answer !== SKIP ? planItem(match, ask) : { id: null, status: 'skipped', result: row };
  }

  for (const match of matchRows(rows, records, identity, (row) => answers[questionId(row, 'match')])) {
    const { row } = match;
    let isUnsure = false;
    function ask(question, isValid = () => true) {
      const id = questionId(row, question.topic ?? question.kind);
      const answer = isValid(answers[id]) ? answers[id] : undefined;
      if (questions.at(-1)?.id !== id) questions.push({ ...question, id, row, answer });
      isUnsure ||= answer === undefined;
      return answer;
    }
    try {
      const item = Object.assign(planMatch(match, ask), { row: row.row });
      if (isUnsure) item.status = 'unsure';
      if (item.status in counts) counts[item.status] += 1;
      items.push(item);
    } catch (error) {
      if (!(error instanceof InputError)) throw error;
      refused.push(rowError(row, error.key, error.values));
    }
  }
  const unsure = items.filter(({ status }) => status === 'unsure').length;
  return { items, counts, unsure, questions, errors: byRow([...errors, ...refused]) };
}

export const statusOf = (held, patch) => {
  if (!held) return 'added';
  return Object.keys(patch).length > 0 ? 'changed' : 'unchanged';
};

// What the row says of a record. A missing column or a blank cell says nothing.
export function statedFields(row, names) {
  const fields = {};
  for (const name of names) if (row[name] != null) fields[name] = row[name];
  return fields;
}

// The fields that differ. Spelling a name another way is no change, nor is undoing a rename.
export function changedFields(fields, held, keepsName) {
  function isChange(name) {
    if (fields[name] === held[name] || (name === 'name' && keepsName)) return false;
    return (
      !['name', 'brand', 'category'].includes(name) ||
      looseNameKey(fields[name]) !== looseNameKey(held[name] ?? '')
    );
  }
  return statedFields(fields, Object.keys(fields).filter(isChange));
}

import { errorText } from './errorText.js';

export const problemText = (t, code) =>
  t([`serverProblems.${code}`, 'serverProblems.other'], { cause: code });

// Why a call to the server failed, in the owner's words.
export const serverProblemText = (t, error) =>
  error.name === 'ApiError' ? problemText(t, error.code) : errorText(t, error, 'serverProblems.other');

import { createObservable } from '../../utils/observable.js';

// What is in Billing's search box. It lives outside the screen so that typing can begin on Bill Done.
export const createSearchText = () => createObservable('');

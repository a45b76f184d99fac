import { createListeners } from '../../utils/listeners.js';
import { createObservable } from '../../utils/observable.js';

// What is in Billing's search box. It lives outside the screen so that typing can begin over it,
// and `enter` is that box's Enter key.
export function createSearchText() {
  const enters = createListeners();
  return { ...createObservable(''), enter: enters.emit, onEnter: enters.subscribe };
}

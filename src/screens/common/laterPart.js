import { createElement } from 'react';
import { LATER_PARTS } from '../laterParts.js';

// Android has one bundle, so a later part only has its modules run late.
export const laterPart = (name) =>
  function LaterPart(props) {
    return createElement(LATER_PARTS[name]()[name], props);
  };

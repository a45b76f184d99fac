import { createElement } from 'react';
import { useLaterCode } from '../../hooks/common/useLaterCode.js';

// Stands in for a component of laterParts.js. Drawing it fetches the later chunk, if that has not come yet.
export const laterPart = (name) =>
  function LaterPart(props) {
    const { code } = useLaterCode();
    return code ? createElement(code.LATER_PARTS[name]()[name], props) : null;
  };

import { createElement } from 'react';
import { StyleSheet } from 'react-native';

// react-native-web's View and Text each run a dozen hooks, merge their styles afresh and become a layer of
// their own for the browser to paint. These are plain elements, styled first by public/index.html.
// They have no onLayout or responder, and the parent of an absolute child must say `position: 'relative'`.

const resolved = { next: new WeakMap() };

function descend(node, style) {
  if (!style) return node;
  if (Array.isArray(style)) return style.reduce(descend, node);
  if (!node.next.has(style)) node.next.set(style, { next: new WeakMap() });
  return node.next.get(style);
}

// The same styles in the same order are merged only once.
const resolve = (style) => (descend(resolved, style).merged ??= StyleSheet(style));

const TAGS = { heading: 'h1', region: 'section' };

function element(baseClass, style, props) {
  const { as, testID, accessible, accessibilityState, ...attributes } = props;
  const [classes, inline] = resolve(style);
  attributes.className = `${baseClass} ${classes}`;
  attributes.style = inline;
  attributes['data-testid'] = testID;
  const level = props['aria-level'];
  return createElement(as ?? (level ? `h${level}` : (TAGS[props.role] ?? 'div')), attributes);
}

// `as` names an HTML element.
export const View = ({ style, ...props }) => element('view', [style], props);

export function BareText({ style, numberOfLines, ...given }) {
  const { allowFontScaling, maxFontSizeMultiplier, adjustsFontSizeToFit, ...props } = given;
  return element(numberOfLines ? `text lines-${numberOfLines}` : 'text', [style], props);
}

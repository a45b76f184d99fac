import { createElement, useImperativeHandle, useRef } from 'react';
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

function attributesOf(baseClass, style, props) {
  const { as, testID, accessible, accessibilityState, ...attributes } = props;
  const [classes, inline] = resolve([style]);
  attributes.className = `${baseClass} ${classes}`;
  attributes.style = inline;
  attributes['data-testid'] = testID;
  return attributes;
}

function element(baseClass, style, props) {
  const tag = props.role === 'heading' ? `h${props['aria-level'] ?? 1}` : (props.as ?? 'div');
  return createElement(tag, attributesOf(baseClass, style, props));
}

// `as` names an HTML element.
export const View = ({ style, ...props }) => element('view', style, props);

export function BareText({ style, numberOfLines, ...given }) {
  const { allowFontScaling, maxFontSizeMultiplier, adjustsFontSizeToFit, ...props } = given;
  return element(numberOfLines ? `text lines-${numberOfLines}` : 'text', style, props);
}

// A browser shrinks the page for the keyboard by itself.
export const KeyboardAvoidingView = ({ behavior, ...props }) => View(props);

export function ScrollView({ ref, horizontal, contentContainerStyle, children, ...given }) {
  const { keyboardShouldPersistTaps, showsHorizontalScrollIndicator, onNearEnd, style, ...props } = given;
  if (onNearEnd) {
    props.onScroll = ({ target }) =>
      target.scrollHeight - target.scrollTop < 2 * target.clientHeight && onNearEnd();
  }
  const box = useRef(null);
  useImperativeHandle(ref, () => ({ scrollTo: ({ y }) => box.current.scrollTo(0, y) }), []);
  const direction = horizontal ? 'across' : 'down';
  return (
    <div {...attributesOf(`view scrolls ${direction}`, style, props)} ref={box}>
      <div {...attributesOf(`view ${direction}`, contentContainerStyle, {})}>{children}</div>
    </div>
  );
}

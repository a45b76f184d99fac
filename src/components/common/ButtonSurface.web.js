// Android draws a ripple by itself. On the web Paper builds one from elements, which slows every press.
export { Touchable as ButtonSurface } from './Touchable.js';

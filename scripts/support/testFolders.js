/** Tests that need React Native run under Jest. Every other `*.test.js` runs in plain Node. */
export const JEST_FOLDERS = [
  'src/components',
  'src/context',
  'src/hooks',
  'src/navigation',
  'src/platform',
  'src/screens',
  'test/android',
];

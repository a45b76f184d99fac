// One bit per dot, eight to a byte with the leftmost highest, as a printer takes them.

export function createBitmap(widthDots, height) {
  const rowBytes = Math.ceil(widthDots / 8);
  return { rowBytes, height, bits: new Uint8Array(rowBytes * height) };
}

export function inkRun({ rowBytes, height, bits }, x, y, length) {
  if (y < 0 || y >= height) return;
  const end = Math.min(x + length, rowBytes * 8);
  for (let dot = Math.max(x, 0); dot < end; dot++) bits[y * rowBytes + (dot >> 3)] |= 0x80 >> (dot & 7);
}

export const isInked = ({ rowBytes, height, bits }, x, y) =>
  y < height && (bits[y * rowBytes + (x >> 3)] & (0x80 >> (x & 7))) !== 0;

// Leaves out the blank rows above and below, and the blank bytes to the right. `top` is the first row kept.
export function trimBitmap({ rowBytes, height, bits }) {
  let [top, bottom, usedBytes] = [height, 0, 0];
  for (let y = 0; y < height; y++) {
    let end = rowBytes;
    while (end > 0 && bits[y * rowBytes + end - 1] === 0) end--;
    if (end === 0) continue;
    top = Math.min(top, y);
    bottom = y + 1;
    usedBytes = Math.max(usedBytes, end);
  }
  const bitmap = createBitmap(usedBytes * 8, Math.max(0, bottom - top));
  for (let y = top; y < bottom; y++) {
    bitmap.bits.set(bits.subarray(y * rowBytes, y * rowBytes + usedBytes), (y - top) * usedBytes);
  }
  return { top, bitmap };
}

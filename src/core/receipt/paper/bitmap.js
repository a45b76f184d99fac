// One bit per dot, eight to a byte with the leftmost highest, as a printer takes them.

export function createBitmap(widthDots, height) {
  const rowBytes = Math.ceil(widthDots / 8);
  return { rowBytes, height, bits: new Uint8Array(rowBytes * height) };
}

export function inkRun({ rowBytes, height, bits }, x, y, length) {
  if (y < 0 || y >= height) return;
  const end = Math.min(x + length, rowBytes * 8);
  // A byte at a time, since this is most of a Hindi bill's encoding.
  for (let dot = x < 0 ? 0 : x; dot < end; dot = (dot | 7) + 1) {
    const spareDots = (dot | 7) + 1 - end;
    bits[y * rowBytes + (dot >> 3)] |= (0xff >> (dot & 7)) & (spareDots > 0 ? 0xff << spareDots : 0xff);
  }
}

export function forEachDot({ rowBytes, bits }, visit) {
  for (let at = 0; at < bits.length; at++) {
    for (let byte = bits[at], x = (at % rowBytes) * 8; byte & 0xff; byte <<= 1, x++) {
      if (byte & 0x80) visit(x, Math.floor(at / rowBytes));
    }
  }
}

export function runsIn(bitmap) {
  const runs = [];
  forEachDot(bitmap, (x, y) => {
    const last = runs[runs.length - 1];
    if (last?.y === y && last.x + last.length === x) last.length += 1;
    else runs.push({ x, y, length: 1 });
  });
  return runs;
}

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

// Image lines as one, with the gaps between them as blank rows.
export function stackImages(images) {
  const tops = [];
  let height = -images[0].gapAbove;
  for (const { gapAbove, bitmap, gapBelow } of images) {
    tops.push(height + gapAbove);
    height += gapAbove + bitmap.height + gapBelow;
  }
  const { gapBelow } = images[images.length - 1];
  const rowBytes = Math.max(...images.map(({ bitmap }) => bitmap.rowBytes));
  const stacked = createBitmap(rowBytes * 8, height - gapBelow);
  images.forEach(({ bitmap }, at) => {
    for (let y = 0; y < bitmap.height; y++) {
      const row = bitmap.bits.subarray(y * bitmap.rowBytes, (y + 1) * bitmap.rowBytes);
      stacked.bits.set(row, (tops[at] + y) * rowBytes);
    }
  });
  return { ...images[0], bitmap: stacked, gapBelow };
}

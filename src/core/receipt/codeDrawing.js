import QRCode from 'qrcode/lib/core/qrcode.js';

// The dark modules of a QR code as runs along each row, with no quiet zone.
export function qrGrid(content) {
  const { modules } = QRCode.create(content, { errorCorrectionLevel: 'M' });
  const runs = [];
  for (let y = 0; y < modules.size; y++) {
    for (let x = 0; x < modules.size; x++) {
      if (!modules.get(y, x)) continue;
      if (x > 0 && modules.get(y, x - 1)) runs[runs.length - 1].length += 1;
      else runs.push({ x, y, length: 1 });
    }
  }
  return { size: modules.size, runs };
}

const pathOf = (runs) => runs.map(({ x, y, length }) => `M${x} ${y}h${length}v1h-${length}z`).join('');

const QR_QUIET_MODULES = 3;
const BARS_QUIET_MODULES = 10;

// A code as an SVG path, with its quiet zone.
export function qrDrawing(content) {
  const { size, runs } = qrGrid(content);
  const side = size + 2 * QR_QUIET_MODULES;
  return { viewBox: `-${QR_QUIET_MODULES} -${QR_QUIET_MODULES} ${side} ${side}`, path: pathOf(runs) };
}

// Bars are one unit tall, to be stretched.
export function barsDrawing({ size, runs }) {
  const modules = size + 2 * BARS_QUIET_MODULES;
  return { modules, viewBox: `-${BARS_QUIET_MODULES} 0 ${modules} 1`, path: pathOf(runs) };
}

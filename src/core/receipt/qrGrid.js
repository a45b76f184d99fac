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

// Reads ESC/POS as Epson's public command reference gives it. It shares no code with the app's encoder.

const word = (bytes, at) => bytes[at] + 256 * bytes[at + 1];

// By their first two bytes: the length of the fixed part, and how much data follows it.
const COMMANDS = {
  '\x1b@': { name: 'reset', head: 2 },
  '\x1c.': { name: 'leaveChinese', head: 2 },
  '\x1b!': { name: 'textMode', head: 3 },
  '\x1b2': { name: 'defaultSpacing', head: 2 },
  '\x1b3': { name: 'spacing', head: 3 },
  '\x1bJ': { name: 'feed', head: 3 },
  '\x1bp': { name: 'drawer', head: 5 },
  '\x1dV': { name: 'cut', head: 3 },
  '\x10\x04': { name: 'status', head: 3 },
  '\x1dv': { name: 'raster', head: 8, data: (head) => word(head, 4) * word(head, 6) },
  '\x1b*': { name: 'stripe', head: 5, data: (head) => word(head, 3) * (head[2] >= 32 ? 3 : 1) },
};

const PREFIXES = [0x10, 0x1b, 0x1c, 0x1d];

// The first command in `bytes` as { name, length, head, data }, or null until all of it has come.
export function readCommand(bytes) {
  const [first] = bytes;
  if (first === undefined) return null;
  if (first === 0) {
    const end = bytes.findIndex((byte) => byte !== 0);
    return { name: 'nothing', length: end < 0 ? bytes.length : end };
  }
  if (first === 0x0a) return { name: 'newLine', length: 1 };
  if (first >= 0x20 && first < 0x7f) return { name: 'letter', length: 1, head: [first] };
  if (!PREFIXES.includes(first)) return { name: 'unknown', length: 1, head: [first] };
  if (bytes.length < 2) return null;

  const command = COMMANDS[String.fromCharCode(first, bytes[1])];
  if (!command) return { name: 'unknown', length: 2, head: [first, bytes[1]] };
  if (bytes.length < command.head) return null;
  const head = bytes.subarray(0, command.head);
  const length = command.head + (command.data?.(head) ?? 0);
  if (bytes.length < length) return null;
  return { name: command.name, length, head, data: bytes.subarray(command.head, length) };
}

const DEFAULT_SPACING = 30;
const FRESH = { text: '', bold: false, tall: false, wide: false, spacing: DEFAULT_SPACING, stripe: null };

const bitAt = (data, at, bit) => (data[at] & (0x80 >> bit)) !== 0;

// Carries out commands. `marks` is what is on the paper from the top, and `faults` what a printer would garble.
export function createPaperRoll(widthDots) {
  const roll = { widthDots, marks: [], faults: [], cuts: 0, drawerPulses: 0, lengthDots: 0 };
  // Printers sold in India often start in a Chinese mode.
  let state = { ...FRESH, chinese: true };

  const check = (holds, fault) => holds || roll.faults.push(fault);
  function advance(mark, dots) {
    if (mark) roll.marks.push({ ...mark, y: roll.lengthDots });
    roll.lengthDots += dots;
  }

  const actions = {
    nothing() {},
    status() {},
    unknown: ({ head }) => check(false, `unknown command ${Buffer.from(head).toString('hex')}`),
    reset: () => (state = { ...FRESH, chinese: true }),
    leaveChinese: () => (state.chinese = false),
    textMode: ({ head: [, , bits] }) =>
      Object.assign(state, { bold: !!(bits & 8), tall: !!(bits & 16), wide: !!(bits & 32) }),
    defaultSpacing: () => (state.spacing = DEFAULT_SPACING),
    spacing: ({ head }) => (state.spacing = head[2]),
    drawer: () => (roll.drawerPulses += 1),
    cut: () => (roll.cuts += 1),
    letter: ({ head }) => (state.text += String.fromCharCode(head[0])),

    feed({ head }) {
      check(state.text === '', 'a feed in mid-line');
      advance(null, head[2]);
    },

    newLine() {
      const { text, bold, tall, wide, stripe, spacing } = state;
      check(!state.chinese, 'text in Chinese mode');
      check(text.length * (wide ? 24 : 12) <= widthDots, `text wider than the paper: ${text}`);
      advance(stripe ?? { text, bold, tall, wide }, Math.max(spacing, tall ? 48 : 24));
      Object.assign(state, { text: '', stripe: null });
    },

    raster({ head, data }) {
      const [rowBytes, height] = [head[4] + 256 * head[5], head[6] + 256 * head[7]];
      check(head[2] === 0x30 && head[3] === 0 && data.length > 0, 'a malformed image');
      check(state.text === '', 'an image in mid-line');
      check(rowBytes * 8 <= widthDots, 'an image wider than the paper');
      const isInked = (x, y) => bitAt(data, y * rowBytes + (x >> 3), x & 7);
      advance({ width: rowBytes * 8, height, isInked, data }, height);
    },

    stripe({ head, data }) {
      check(head[2] === 33 && data.length > 0, 'a malformed stripe');
      check(data.length / 3 <= widthDots, 'a stripe wider than the paper');
      const isInked = (x, y) => bitAt(data, x * 3 + (y >> 3), y & 7);
      state.stripe = { width: data.length / 3, height: 24, isInked, data };
    },
  };

  roll.carryOut = (command) => void actions[command.name](command);
  roll.textLines = () => roll.marks.filter((mark) => 'text' in mark).map(({ text }) => text);
  // Two stretches of paper look the same if these are equal.
  roll.looks = (from = 0) =>
    roll.marks.slice(from).map(({ y, data, isInked, ...rest }) => ({
      ...rest,
      y: y - roll.marks[from].y,
      dots: data && Buffer.from(data).toString('base64'),
    }));
  return roll;
}

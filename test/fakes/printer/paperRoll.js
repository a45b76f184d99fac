const DEFAULT_SPACING = 30;
const FRESH = { text: '', bold: false, tall: false, wide: false, spacing: DEFAULT_SPACING, stripes: [] };

const bitAt = (data, at, bit) => (data[at] & (0x80 >> bit)) !== 0;

// Carries out commands. `marks` is what is on the paper from the top, and `faults` what a printer would garble.
export function createPaperRoll({ widthDots, knowsStripes }) {
  const roll = { widthDots, marks: [], faults: [], cuts: 0, drawerPulses: 0, lengthDots: 0 };
  // Printers sold in India often start in a Chinese mode.
  let state = { ...FRESH, chinese: true };

  const check = (holds, fault) => holds || roll.faults.push(fault);
  function advance(mark, dots) {
    if (mark) roll.marks.push({ ...mark, y: roll.lengthDots });
    roll.lengthDots += dots;
  }

  const cellDots = () => (state.wide ? 24 : 12);
  const lineIsEmpty = () => state.text === '' && state.stripes.length === 0;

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
      check(lineIsEmpty(), 'a feed in mid-line');
      advance(null, head[2]);
    },

    newLine() {
      const { text, bold, tall, wide, stripes, spacing } = state;
      const hasLetters = text.trim() !== '';
      check(!state.chinese, 'text in Chinese mode');
      check(text.length * cellDots() <= widthDots, `text wider than the paper: ${text}`);
      check(
        !hasLetters || stripes.every(({ width }) => width % cellDots() === 0),
        'letters out of their columns',
      );
      // Whatever shares a line stands on its foot.
      const height = tall && hasLetters ? 48 : 24;
      for (const stripe of stripes)
        roll.marks.push({ ...stripe, y: roll.lengthDots + height - stripe.height });
      advance((hasLetters || stripes.length === 0) && { text, bold, tall, wide }, Math.max(spacing, height));
      Object.assign(state, { text: '', stripes: [] });
    },

    raster({ head, data }) {
      const [rowBytes, height] = [head[4] + 256 * head[5], head[6] + 256 * head[7]];
      check(head[2] === 0x30 && head[3] === 0 && data.length > 0, 'a malformed image');
      check(lineIsEmpty(), 'an image in mid-line');
      check(rowBytes * 8 <= widthDots, 'an image wider than the paper');
      const isInked = (x, y) => bitAt(data, y * rowBytes + (x >> 3), x & 7);
      advance({ width: rowBytes * 8, height, isInked, data }, height);
    },

    stripe({ head, data }) {
      check(knowsStripes, 'this printer has no ESC *');
      check(head[2] === 33 && data.length > 0, 'a malformed stripe');
      const [left, width] = [state.text.length * cellDots(), data.length / 3];
      check(left + width <= widthDots, 'a stripe wider than the paper');
      const isInked = (x, y) => bitAt(data, x * 3 + (y >> 3), y & 7);
      // It waits in the line as letters do, and takes the place of some.
      state.stripes = [...state.stripes, { left, width, height: 24, isInked, data }];
      state.text += ' '.repeat(Math.floor(width / cellDots()));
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

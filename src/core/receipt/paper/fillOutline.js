// Turns a glyph's outline into rows of printer dots. It uses only + − × ÷, so that every engine
// gives the same dots.

const CURVE_STEPS = 6;
const SAMPLES_PER_DOT = 4;
// Just under half, so that a thin stroke lying between two dots keeps one.
const INKED_SHARE = 0.45;

function toEdges(commands, dotsPerUnit) {
  const edges = [];
  let start, pen;
  const toDots = (x, y) => ({ x: x * dotsPerUnit, y: -y * dotsPerUnit });
  const lineTo = (point) => {
    if (point.y !== pen.y) edges.push({ from: pen, to: point });
    pen = point;
  };
  const curveTo = (control, end) => {
    const from = pen;
    for (let step = 1; step <= CURVE_STEPS; step++) {
      const t = step / CURVE_STEPS;
      const blend = (axis) =>
        (1 - t) * (1 - t) * from[axis] + 2 * (1 - t) * t * control[axis] + t * t * end[axis];
      lineTo({ x: blend('x'), y: blend('y') });
    }
  };
  for (const { command, args } of commands) {
    if (command === 'moveTo') start = pen = toDots(args[0], args[1]);
    else if (command === 'lineTo') lineTo(toDots(args[0], args[1]));
    else if (command === 'quadraticCurveTo') curveTo(toDots(args[0], args[1]), toDots(args[2], args[3]));
    else if (command === 'closePath') lineTo(start);
    else throw new TypeError(`A TrueType outline has no ${command}`);
  }
  return edges;
}

// The stretches of a horizontal line that lie inside the outline, by the non-zero winding rule.
function insideAt(edges, y) {
  const crossings = [];
  for (const { from, to } of edges) {
    if (from.y <= y === to.y <= y) continue;
    const x = from.x + ((y - from.y) * (to.x - from.x)) / (to.y - from.y);
    crossings.push({ x, turn: to.y > from.y ? 1 : -1 });
  }
  crossings.sort((a, b) => a.x - b.x || a.turn - b.turn);
  const stretches = [];
  let winding = 0;
  crossings.forEach(({ x, turn }, at) => {
    if (winding !== 0) stretches.push([crossings[at - 1].x, x]);
    winding += turn;
  });
  return stretches;
}

// Runs of dots, measured from the glyph's origin on the baseline, with y growing downwards.
export function fillOutline(commands, dotsPerUnit) {
  const edges = toEdges(commands, dotsPerUnit);
  if (edges.length === 0) return [];
  const ends = edges.flatMap(({ from, to }) => [from, to]);
  const [xs, ys] = [ends.map(({ x }) => x), ends.map(({ y }) => y)];
  const [left, right] = [Math.floor(Math.min(...xs)), Math.ceil(Math.max(...xs))];
  const [top, bottom] = [Math.floor(Math.min(...ys)), Math.ceil(Math.max(...ys))];

  const runs = [];
  for (let y = top; y < bottom; y++) {
    const cover = new Float64Array(right - left);
    for (let sample = 0; sample < SAMPLES_PER_DOT; sample++) {
      for (const [from, to] of insideAt(edges, y + (sample + 0.5) / SAMPLES_PER_DOT)) {
        for (let x = Math.floor(from); x < to; x++)
          cover[x - left] += Math.min(to, x + 1) - Math.max(from, x);
      }
    }
    let run = null;
    cover.forEach((share, at) => {
      if (share < INKED_SHARE * SAMPLES_PER_DOT) run = null;
      else if (run) run.length += 1;
      else runs.push((run = { x: left + at, y, length: 1 }));
    });
  }
  return runs;
}

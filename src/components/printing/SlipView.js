import { memo, useDeferredValue } from 'react';
import { Image, StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { barsDrawing, qrDrawing } from '../../core/receipt/codeDrawing.js';
import { tableAsPairs } from '../../core/receipt/slip.js';
import { colors, space, type } from '../../styles/theme.js';
import { BareText, View } from '../common/primitives';

// This is part of the wait after Confirm, so it is as few elements as it can be: neighbouring lines of text that
// look alike share one. Pairs and table rows don't, so that a screen reader reads each label with its figures.

const QR_POINTS = 200;
const BARS_POINTS = 56;
const MAX_FONT_SCALE = 1.5;
// A longer figure would squeeze its neighbours on a small phone.
const MAX_CELL_LENGTH = 11;
const FIRST_SCREEN_ROWS = 32;

const canShare = (a, b) =>
  a.kind === 'text' && ['kind', 'style', 'align', 'indent'].every((key) => a[key] === b[key]);

function inRuns(rows) {
  const runs = [];
  rows.forEach((row, at) =>
    at > 0 && canShare(rows[at - 1], row) ? runs.at(-1).push(row) : runs.push([row]),
  );
  return runs;
}

const textOf = (rows, field, style, key) => (
  <BareText key={key} maxFontSizeMultiplier={MAX_FONT_SCALE} style={style}>
    {rows.map((row) => row[field]).join('\n')}
  </BareText>
);

const Drawing = ({ viewBox, path, ...props }) => (
  <Svg viewBox={viewBox} {...props}>
    <Path d={path} fill={colors.ink} />
  </Svg>
);

// Working a QR out takes longer than all the rest, so it comes a frame later.
const Qr = memo(function Qr({ content }) {
  return (
    useDeferredValue(true, false) && <Drawing width={QR_POINTS} height={QR_POINTS} {...qrDrawing(content)} />
  );
});

function Bars({ row }) {
  const { viewBox, path } = barsDrawing(row);
  return (
    <Drawing width="100%" height={BARS_POINTS} preserveAspectRatio="none" viewBox={viewBox} path={path} />
  );
}

const captioned = (rows, key, style, code) => (
  <View key={key}>
    <View accessible role="img" aria-label={rows[0].caption} style={style}>
      {code}
    </View>
    {textOf(rows, 'caption', [styles.plain, styles.center])}
  </View>
);

const RUNS = {
  text(rows, key) {
    const [{ style, align, indent }] = rows;
    return textOf(rows, 'text', [styles[style], styles[align], indent && styles.indent], key);
  },
  pair(rows, key) {
    const [{ style, indent }] = rows;
    return (
      <View key={key} style={[styles.pair, indent && styles.indent]}>
        {textOf(rows, 'label', [styles[style], styles.label])}
        {textOf(rows, 'value', [styles[style], styles.value])}
      </View>
    );
  },
  table([table], key) {
    const rows = [table.header, ...table.rows];
    if (table.rows.flat().some((cell) => cell.length > MAX_CELL_LENGTH))
      return <View key={key}>{drawRows(tableAsPairs(table))}</View>;
    return rows.map((cells, row) => (
      <View key={row} style={styles.beside}>
        {cells.map((_, at) =>
          textOf([cells], at, [styles.plain, at === 0 ? styles.firstCell : styles.cell], at),
        )}
      </View>
    ));
  },
  rule: (_, key) => <View key={key} style={styles.rule} />,
  qr: (rows, key) => captioned(rows, key, styles.qr, <Qr content={rows[0].content} />),
  bars: (rows, key) => captioned(rows, key, styles.bars, <Bars row={rows[0]} />),
  picture: ([{ uri }], key) => (
    <Image key={key} aria-hidden source={{ uri }} resizeMode="contain" style={styles.picture} />
  ),
};

const drawRows = (rows) => inRuns(rows).map((run, at) => RUNS[run[0].kind](run, at));

// What lies below the first screen comes a frame later.
const Tail = ({ rows }) => useDeferredValue(true, false) && drawRows(rows);

export function SlipView({ slip, paperWidth, label }) {
  return (
    <View role="group" aria-label={label} style={[styles.paper, paperWidth === 80 && styles.wide]}>
      {drawRows(slip.slice(0, FIRST_SCREEN_ROWS))}
      {slip.length > FIRST_SCREEN_ROWS && <Tail rows={slip.slice(FIRST_SCREEN_ROWS)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    width: '100%',
    maxWidth: 340,
    alignSelf: 'center',
    padding: space.lg,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.paper,
  },
  wide: { maxWidth: 460 },
  plain: { ...type.caption, lineHeight: 22, color: colors.ink },
  strong: { ...type.label, lineHeight: 22, color: colors.ink },
  large: { ...type.price, color: colors.ink },
  center: { textAlign: 'center' },
  indent: { paddingLeft: space.md },
  beside: { flexDirection: 'row' },
  firstCell: { flex: 1 },
  cell: { flex: 2, textAlign: 'right' },
  pair: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  label: { maxWidth: '100%' },
  value: { flexGrow: 1, maxWidth: '100%', textAlign: 'right' },
  rule: { height: 1, marginVertical: 7, backgroundColor: colors.border },
  qr: { height: QR_POINTS, alignSelf: 'center' },
  bars: { marginTop: space.sm },
  picture: { width: 160, height: 72, alignSelf: 'center', marginBottom: space.xs },
});

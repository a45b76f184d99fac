import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { qrDrawing } from '../../core/receipt/qrGrid.js';
import { tableAsPairs } from '../../core/receipt/slip.js';
import { colors, shadow, space } from '../../styles/theme.js';
import { View } from '../common/primitives';
import { Text } from '../common/Text.js';

const VARIANTS = { plain: 'caption', strong: 'label', large: 'price' };
const PAPER_POINTS = { 58: 340, 80: 460 };
const QR_POINTS = 200;
// A longer figure would squeeze its neighbours on a small phone.
const MAX_CELL_LENGTH = 11;

const Words = ({ text, align, style }) => (
  <Text variant={VARIANTS[style]} center={align === 'center'}>
    {text}
  </Text>
);

const Pair = ({ label, value, style, indent }) => (
  <View style={[styles.pair, indent && styles.indent]}>
    <Text variant={VARIANTS[style]} style={styles.label}>
      {label}
    </Text>
    <Text variant={VARIANTS[style]} style={styles.value}>
      {value}
    </Text>
  </View>
);

function Table({ header, rows }) {
  if (rows.flat().some((cell) => cell.length > MAX_CELL_LENGTH))
    return drawRows(tableAsPairs({ header, rows }));
  return [header, ...rows].map((cells, row) => (
    <View key={row} style={styles.cells}>
      {cells.map((cell, column) => (
        <Text key={column} variant="caption" style={column === 0 ? styles.firstCell : styles.cell}>
          {cell}
        </Text>
      ))}
    </View>
  ));
}

const Qr = memo(function Qr({ content, caption }) {
  const { viewBox, path } = qrDrawing(content);
  return (
    <View style={styles.qr}>
      <View accessible role="img" aria-label={caption}>
        <Svg width={QR_POINTS} height={QR_POINTS} viewBox={viewBox}>
          <Path d={path} fill={colors.text} />
        </Svg>
      </View>
      <Words text={caption} align="center" style="plain" />
    </View>
  );
});

const Rule = () => <View style={styles.rule} />;

const ROWS = { text: Words, pair: Pair, table: Table, rule: Rule, qr: Qr };

const drawRows = (rows) =>
  rows.map(({ kind, ...props }, at) => {
    const SlipRow = ROWS[kind];
    return <SlipRow key={at} {...props} />;
  });

export function SlipView({ slip, paperWidth, label }) {
  return (
    <View role="group" aria-label={label} style={[styles.paper, { maxWidth: PAPER_POINTS[paperWidth] }]}>
      {drawRows(slip)}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    width: '100%',
    alignSelf: 'center',
    gap: 2,
    padding: space.lg,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
    ...shadow.faint,
  },
  pair: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  indent: { paddingLeft: space.md },
  label: { maxWidth: '100%' },
  value: { flexGrow: 1, maxWidth: '100%', textAlign: 'right' },
  cells: { flexDirection: 'row' },
  firstCell: { flex: 1 },
  cell: { flex: 2, textAlign: 'right' },
  rule: { marginVertical: 6, borderTopWidth: 1, borderStyle: 'dashed', borderColor: colors.border },
  qr: { alignItems: 'center' },
});

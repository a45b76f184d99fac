import chunk from 'lodash/chunk.js';
import { StyleSheet } from 'react-native';
import { space, TEXT_SCALE } from '../../styles/theme.js';
import { Card, Column, Row } from '../common/Layout.js';
import { Text } from '../common/Text.js';

// The largest type in which every value fits half of a small phone.
function variantFor(tiles) {
  const longest = Math.max(...tiles.map(({ value }) => value.length)) * TEXT_SCALE;
  if (longest <= 9) return 'title';
  if (longest <= 12) return 'price';
  return longest <= 14 ? 'strong' : 'label';
}

// `tiles` are { id, label, value, tone }, two to a row, or all in one when `wide`.
export function FigureTiles({ tiles, wide }) {
  const variant = variantFor(tiles);
  return (
    <Column>
      {chunk(tiles, wide ? tiles.length : 2).map((row) => (
        <Row key={row[0].id} gap="md" style={styles.row}>
          {row.map(({ id, label, value, tone }) => (
            <Card key={id} style={styles.tile}>
              <Text variant="caption" tone="neutral">
                {label}
              </Text>
              <Text variant={variant} tone={tone} testID={`tile-${id}`} style={styles.value}>
                {value}
              </Text>
            </Card>
          ))}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  tile: { flex: 1, gap: 0, padding: space.md },
  value: { lineHeight: 34, fontWeight: '700' },
});

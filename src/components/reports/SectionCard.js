import { StyleSheet } from 'react-native';
import { figureText } from '../../core/reports/sections.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { colors, space } from '../../styles/theme.js';
import { Card, Column, Row } from '../common/Layout.js';
import { View } from '../common/primitives';
import { Text } from '../common/Text.js';

export function resultTone(paise) {
  if (paise === null) return 'neutral';
  return paise < 0 ? 'danger' : 'success';
}

export function SectionTitle(props) {
  return <Text role="heading" aria-level={2} variant="section" {...props} />;
}

function FigureRow({ row: { id, label, detail, paise, kind }, isFirst }) {
  const { t } = useTranslation();
  const plain = kind === 'plain';
  return (
    <View style={!plain && !isFirst && styles.ruled}>
      <Row style={styles.row}>
        <Text grow variant={plain ? 'body' : 'strong'} tone={plain ? 'neutral' : 'text'}>
          {label}
        </Text>
        <Text
          variant={plain ? 'body' : 'price'}
          tone={kind === 'result' ? resultTone(paise) : 'text'}
          testID={`figure-${id}`}
        >
          {figureText(t, paise)}
        </Text>
      </Row>
      {detail ? (
        <Text variant="small" tone="muted">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

// Draws a section of core/reports/sections.js.
export function SectionCard({ section: { title, rows, note } }) {
  return (
    <Card>
      <SectionTitle>{title}</SectionTitle>
      <Column gap="sm">
        {rows.map((row, at) => (
          <FigureRow key={row.id} row={row} isFirst={at === 0} />
        ))}
      </Column>
      {note ? (
        <Text variant="caption" tone="muted">
          {note}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'baseline' },
  ruled: { paddingTop: space.sm, borderTopWidth: 1, borderTopColor: colors.hairline },
});

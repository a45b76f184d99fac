import { Card, Column } from '../../components/common/Layout.js';
import { Text } from '../../components/common/Text.js';

export function Section({ title, flush, children }) {
  return (
    <Column gap="sm">
      <Text role="heading" aria-level={2} variant="label" tone="neutral">
        {title}
      </Text>
      <Card flush={flush}>{children}</Card>
    </Column>
  );
}

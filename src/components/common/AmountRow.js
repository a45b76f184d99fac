import { formatRupees } from '../../core/money/format.js';
import { Row } from './Layout.js';
import { Text } from './Text.js';

export function AmountRow({ label, paise, variant = 'body', tone, testID }) {
  return (
    <Row>
      <Text grow variant={variant} tone={['body', 'caption'].includes(variant) ? 'neutral' : 'text'}>
        {label}
      </Text>
      <Text variant={variant} tone={tone} testID={testID}>
        {formatRupees(paise)}
      </Text>
    </Row>
  );
}

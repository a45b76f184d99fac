import { Column } from '../common/Layout.js';
import { Text } from '../common/Text.js';

export function Section({ title, hint, children }) {
  return (
    <Column gap="sm">
      <Column gap="none">
        <Text role="heading" aria-level={2} variant="section">
          {title}
        </Text>
        {hint ? (
          <Text variant="caption" tone="neutral">
            {hint}
          </Text>
        ) : null}
      </Column>
      {children}
    </Column>
  );
}

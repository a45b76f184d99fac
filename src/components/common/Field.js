import { Column } from './Layout.js';
import { View } from './primitives';
import { Text } from './Text.js';

// A label, a control, and its error or hint.
export function Field({ label, error, hint, grow, children }) {
  return (
    <Column gap="xs" grow={grow}>
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      {error ? (
        <View role="alert" aria-live="polite">
          <Text variant="caption" tone="danger">
            {error}
          </Text>
        </View>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

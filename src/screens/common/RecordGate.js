import { EmptyState } from '../../components/common/EmptyState.js';
import { Loading } from '../../components/common/Loading.js';
import { Screen } from './Screen.js';

// A screen about one row: `children(row)` once `query` has it, and `missing` if there is no such row.
export function RecordGate({ query, title, missing, children }) {
  if (query.data && !query.isPlaceholderData) return children(query.data);
  return (
    <Screen title={title}>
      {query.data === null ? (
        <EmptyState icon="help-circle-outline" message={missing} />
      ) : (
        <Loading query={query} />
      )}
    </Screen>
  );
}

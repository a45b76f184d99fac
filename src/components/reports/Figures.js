import { StyleSheet } from 'react-native';
import { isCurrent } from '../../utils/isCurrent.js';
import { Loading } from '../common/Loading.js';
import { View } from '../common/primitives';

// Draws `children(data)`. The last period's figures fade while the next are read, so that they can't be
// taken for those of the dates now shown.
export function Figures({ query, children }) {
  if (!query.data) return <Loading query={query} />;
  const stale = !isCurrent(query);
  return (
    <View aria-busy={stale} testID={stale ? 'staleFigures' : undefined} style={stale && styles.stale}>
      {children(query.data)}
    </View>
  );
}

const styles = StyleSheet.create({
  stale: { opacity: 0.4 },
});

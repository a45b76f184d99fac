import { StyleSheet } from 'react-native';
import { View } from '../components/common/primitives';
import { colors, painting } from '../styles/theme.js';

// Draws a navigator's screens on the web, where there are no gestures or transitions. The libraries' own views
// would restyle and measure the whole page at each change. A screen is drawn from its first showing on.
export function Scenes({ state, descriptors, isOpened = () => true }) {
  return (
    <View style={styles.stage}>
      {state.routes.map(
        (route, at) =>
          isOpened(route) && (
            <View
              key={route.key}
              aria-hidden={at !== state.index || undefined}
              style={[styles.scene, at !== state.index && styles.covered]}
            >
              {descriptors[route.key].render()}
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, position: 'relative', zIndex: 0 },
  scene: { position: 'absolute', inset: 0, contain: 'strict', backgroundColor: colors.page },
  covered: { ...painting.covered, zIndex: -1 },
});

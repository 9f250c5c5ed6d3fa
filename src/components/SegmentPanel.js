import { Activity } from 'react';
import { StyleSheet, View } from 'react-native';

/**
 * The view of one option of a `SegmentedControl`. While it is not active, React renders it in idle
 * time and keeps its state, and its queries and other effects do not run.
 */
export function SegmentPanel({ isActive, children }) {
  return (
    <View aria-hidden={!isActive} style={isActive ? styles.active : styles.inactive}>
      <Activity mode={isActive ? 'visible' : 'hidden'}>{children}</Activity>
    </View>
  );
}

const styles = StyleSheet.create({
  active: { flex: 1 },
  inactive: { display: 'none' },
});

import { createContext, useCallback, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Column } from './Layout';
import { SPACE } from '../constants/designTokens';
import { useRefreshControl } from '../hooks/useRefreshControl';

/** Holds `scrollToView(view)` of the enclosing `ScrollBody`. */
export const ScrollToViewContext = createContext(null);

/** The scrolling content of a screen that is not a list. Forms use `gap="lg"`. */
export function ScrollBody({ gap = 'md', onRefresh, contentStyle, children }) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const refreshControl = useRefreshControl(onRefresh);

  const scrollToView = useCallback((view) => {
    view.measureLayout(contentRef.current, (_left, top) => {
      scrollViewRef.current?.scrollTo({ y: Math.max(0, top - SPACE.lg) });
    });
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      // Lets a hardware keyboard scroll content that has no control.
      focusable
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <Column ref={contentRef} collapsable={false} gap={gap} style={[styles.content, contentStyle]}>
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xl },
});

import type { ComponentPropsWithRef, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { PAGE_MARGIN, SPACE } from '@/shared/theme';

/** The scrolling body of a `Page`, with page margins and space between its children. */
export function ScrollContent({
  contentContainerStyle,
  ...scrollProps
}: ComponentPropsWithRef<typeof ScrollView>): ReactElement {
  return (
    <ScrollView
      {...scrollProps}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.lg, paddingHorizontal: PAGE_MARGIN, paddingBottom: SPACE.lg },
});

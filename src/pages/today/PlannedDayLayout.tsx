import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type LayoutRectangle, type ScrollView } from 'react-native';

import { ADD_BUTTON_CLEARANCE, AddActivityButton } from '@/features/add-activity';
import { Page, ScrollContent } from '@/shared/ui';

import { DayOverview } from './DayOverview';

/** Today with activities. It scrolls past a long verse just far enough to show a due reminder. */
export function PlannedDayLayout({
  header,
  children,
}: {
  header: ReactNode;
  children: ReactNode;
}): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [dueCard, setDueCard] = useState<LayoutRectangle | null>(null);
  const dueOffset = dueCard
    ? dueCard.y - Math.max(0, viewportHeight - dueCard.height - ADD_BUTTON_CLEARANCE)
    : 0;

  useEffect(() => {
    if (dueOffset > 0) {
      scrollRef.current?.scrollTo({ y: dueOffset, animated: false });
    }
  }, [dueOffset]);

  return (
    <Page header={header} floatingButton={<AddActivityButton />}>
      <ScrollContent
        ref={scrollRef}
        onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
        contentContainerStyle={styles.content}
      >
        {children}
        <DayOverview onDueCardLayout={setDueCard} />
      </ScrollContent>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: ADD_BUTTON_CLEARANCE },
});

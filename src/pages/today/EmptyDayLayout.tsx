import { useState, type ReactElement, type ReactNode } from 'react';

import { AddFirstActivityButton, NoActivitiesState } from '@/features/add-activity';
import { SPACE } from '@/shared/theme';
import { Page, ScrollContent } from '@/shared/ui';

/** This much padding lies below the Add button, so a smaller overflow leaves it visible. */
const OVERFLOW_TOLERANCE = SPACE.xxl;

/** Today without activities. If a long verse would push Add out of view, it moves to the footer. */
export function EmptyDayLayout({
  header,
  children,
}: {
  header: ReactNode;
  children: ReactNode;
}): ReactElement {
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  // The maximum is kept, because the content shrinks once the button has moved.
  const [maxContentHeight, setMaxContentHeight] = useState(0);
  const isOverflowing = maxContentHeight > viewportHeight + OVERFLOW_TOLERANCE;

  return (
    <Page header={header} footer={isOverflowing && <AddFirstActivityButton />}>
      <ScrollContent
        // A view on an inactive screen reports a height of 0.
        onLayout={event => setViewportHeight(event.nativeEvent.layout.height || viewportHeight)}
        onContentSizeChange={(_width, height) =>
          setMaxContentHeight(Math.max(maxContentHeight, height))
        }
      >
        {children}
        <NoActivitiesState isTextOnly={isOverflowing} />
      </ScrollContent>
    </Page>
  );
}

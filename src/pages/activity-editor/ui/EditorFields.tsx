import { useRef, useState, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';

import type { Activity } from '@/entities/activity';
import { PauseMenuRow } from '@/features/pause-reminders';
import { ScrollContent } from '@/shared/ui';

import type { ActivityForm } from '../model/useActivityForm';
import { CategorySection } from './CategorySection';
import { IntentionSection } from './IntentionSection';
import { LeadSection } from './LeadSection';
import { NameSection } from './NameSection';
import { ScheduleSection } from './ScheduleSection';

interface Props {
  form: ActivityForm;
  /** The stored activity; undefined for a new one. */
  activity: Activity | undefined;
}

export function EditorFields({ form, activity }: Props): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const [isIntentionFocused, setIsIntentionFocused] = useState(false);

  /** The intention is the last field; it must stay visible as the keyboard opens and it grows. */
  function revealFocusedIntention(): void {
    if (isIntentionFocused) {
      scrollRef.current?.scrollToEnd();
    }
  }

  return (
    <ScrollContent
      ref={scrollRef}
      onLayout={revealFocusedIntention}
      onContentSizeChange={revealFocusedIntention}
    >
      {activity && <PauseMenuRow activity={activity} />}
      <CategorySection form={form} />
      <NameSection form={form} />
      <ScheduleSection form={form} />
      <LeadSection form={form} />
      <IntentionSection form={form} onFocusChange={setIsIntentionFocused} />
    </ScrollContent>
  );
}

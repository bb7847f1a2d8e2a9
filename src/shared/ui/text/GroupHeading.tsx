import type { ReactElement, ReactNode } from 'react';

import { useLocalization } from '@/shared/i18n';

import { SplitRow } from '../layout/SplitRow';
import { ThemedText } from './ThemedText';

export interface GroupHeadingProps {
  title: string;
  /** Shown at the end of the line; a string is set in secondary text. */
  note?: ReactNode;
}

export function GroupHeading({ title, note }: GroupHeadingProps): ReactElement {
  const { locale } = useLocalization();

  return (
    <SplitRow>
      <ThemedText role="heading" variant="groupHeading" color="textSecondary">
        {title.toLocaleUpperCase(locale)}
      </ThemedText>
      {typeof note === 'string' ? (
        <ThemedText variant="detail" color="textSecondary">
          {note}
        </ThemedText>
      ) : (
        note
      )}
    </SplitRow>
  );
}

import type { ReactElement } from 'react';

import { detectScript } from '@/shared/lib';

import { ThemedText } from './ThemedText';

/** A formatted time in brackets, left to right in every locale. */
export function Timestamp({ time }: { time: string }): ReactElement {
  return (
    <ThemedText variant="detail" color="textSecondary" script={detectScript(time)} direction="ltr">
      {`[${time}]`}
    </ThemedText>
  );
}

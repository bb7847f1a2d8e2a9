import type { ReactElement } from 'react';

import { useLocalization } from '@/shared/i18n';
import { detectScript, isolateText } from '@/shared/lib';

import { ThemedText, type ThemedTextProps } from './ThemedText';

/** Shows text in any script with that script's font and direction, aligned with the layout. */
export function UserText({
  children,
  ...textProps
}: ThemedTextProps & { children: string }): ReactElement {
  const { direction } = useLocalization();

  return (
    <ThemedText {...textProps} script={detectScript(children)}>
      {isolateText(children, direction)}
    </ThemedText>
  );
}

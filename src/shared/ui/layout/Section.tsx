import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/shared/theme';

import { GroupHeading, type GroupHeadingProps } from '../text/GroupHeading';

export function Section({
  children,
  ...headingProps
}: GroupHeadingProps & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <GroupHeading {...headingProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.sm, paddingTop: SPACE.sm },
});

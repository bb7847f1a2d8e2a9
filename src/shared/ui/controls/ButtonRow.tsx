import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/shared/theme';

/** Two buttons of equal width, which stack when a label needs more than half of the row. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(children, child => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.sm },
  cell: { minWidth: '50%', maxWidth: '100%', flexGrow: 1, padding: SPACE.sm },
});

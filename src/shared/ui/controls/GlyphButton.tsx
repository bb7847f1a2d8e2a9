import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorToken, IconName } from '@/shared/theme';

import { Glyph } from '../graphics/Glyph';
import { PressableArea } from './PressableArea';

interface Props {
  icon: IconName;
  label: string;
  color?: ColorToken;
  onPress(): void;
}

export function GlyphButton({ icon, label, color, onPress }: Props): ReactElement {
  return (
    <PressableArea label={label} onPress={onPress} style={styles.button}>
      <Glyph name={icon} color={color} />
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});

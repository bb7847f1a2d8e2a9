import type { ReactElement } from 'react';
import { Image } from 'react-native';

import fajr from '@assets/art/fajr.png';
import layl from '@assets/art/layl.png';
import mark from '@assets/art/mark.png';
import sahara from '@assets/art/sahara.png';
import zaytun from '@assets/art/zaytun.png';
import { useActiveTheme } from '@/shared/theme';

const ILLUSTRATIONS = { fajr, zaytun, sahara, layl };
const ILLUSTRATION_ASPECT_RATIO = 2;

interface Props {
  /** `illustration` is the picture of the active theme; `mark` is the square app logo. */
  kind: 'illustration' | 'mark';
  height: number;
}

export function Artwork({ kind, height }: Props): ReactElement {
  const { colors, themeName } = useActiveTheme();
  const isMark = kind === 'mark';

  return (
    <Image
      aria-hidden
      source={isMark ? mark : ILLUSTRATIONS[themeName]}
      tintColor={colors.foreground}
      fadeDuration={0}
      style={{ height, width: isMark ? height : height * ILLUSTRATION_ASPECT_RATIO }}
    />
  );
}

import type { ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import { renderHomeWidget } from '@/app/home-widget/renderHomeWidget';
import type { HomeWidgetContent } from '@/shared/platform';

import { convertWidgetElement } from './convertWidgetElement';

const SIZES = [
  { name: 'wide', width: 354, height: 128 },
  { name: 'small', width: 170, height: 154 },
];

interface Props {
  content: HomeWidgetContent | null;
  onClick(): void;
}

export function WidgetPreview({ content, onClick }: Props): ReactElement | null {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  return (
    content && (
      <div className="controls">
        {SIZES.map(({ name, ...size }) => (
          <div
            key={name}
            role="img"
            aria-label={content.accessibilityLabel}
            data-testid={`widget-${name}`}
            style={size}
            onClick={onClick}
          >
            {convertWidgetElement(renderHomeWidget(content, size)[colorScheme])}
          </div>
        ))}
      </div>
    )
  );
}

import { Children, isValidElement, type ReactNode } from 'react';
import { Image, Text, View, type TextStyle, type ImageStyle } from 'react-native';
import { FlexWidget, SvgWidget, TextWidget } from 'react-native-android-widget';

interface WidgetProps {
  style?: Record<string, unknown>;
  text?: string;
  maxLines?: number;
  svg?: string;
  children?: ReactNode;
}

function convertStyle(style: WidgetProps['style'] = {}): TextStyle & ImageStyle {
  return Object.fromEntries(
    Object.entries(style).map(([name, value]) => [name, value === 'match_parent' ? '100%' : value]),
  );
}

/** Draws the widget's elements with React Native views, in place of Android's bitmap renderer. */
export function convertWidgetElement(element: ReactNode): ReactNode {
  if (!isValidElement<WidgetProps>(element)) {
    return null;
  }
  const { style, text, maxLines, svg = '', children } = element.props;

  switch (element.type) {
    case FlexWidget:
      return (
        <View style={convertStyle(style)}>{Children.map(children, convertWidgetElement)}</View>
      );
    case TextWidget:
      return (
        <Text numberOfLines={maxLines} style={convertStyle(style)}>
          {text}
        </Text>
      );
    case SvgWidget:
      return (
        <Image
          source={{ uri: `data:image/svg+xml;base64,${btoa(svg)}` }}
          style={convertStyle(style)}
        />
      );
    default: {
      const renderComponent = element.type as (props: WidgetProps) => ReactNode;
      return convertWidgetElement(renderComponent(element.props));
    }
  }
}

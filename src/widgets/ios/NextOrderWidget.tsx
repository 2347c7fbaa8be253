import { Text, VStack } from '@expo/ui/swift-ui';
import {
  containerBackground,
  font,
  frame,
  lineLimit,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import { createWidget } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { WidgetProps } from '../widgetProps';

/** For the Lock Screen, which chooses the colours. iOS passes empty props for the placeholder. */
function NextOrderWidget({ content }: Partial<WidgetProps>): ReactElement {
  'widget';
  if (!content) return <Text modifiers={[containerBackground('clear', 'widget')]}>Posybook</Text>;

  const hasOrder = content.nextTime !== '';
  return (
    <VStack
      alignment="leading"
      spacing={0}
      modifiers={[
        frame({ maxWidth: 400, alignment: 'leading' }),
        containerBackground('clear', 'widget'),
        widgetURL(content.nextLink),
      ]}
    >
      <Text modifiers={[font({ size: 15, weight: 'bold' }), lineLimit(1)]}>
        {hasOrder ? content.nextTime : 'Posybook'}
      </Text>
      <Text modifiers={[font({ size: 13 }), lineLimit(hasOrder ? 1 : 2)]}>{content.nextOrder}</Text>
      {hasOrder && (
        <Text modifiers={[font({ size: 13 }), lineLimit(1)]}>
          {content.nextAddress || content.nextStatusLabel}
        </Text>
      )}
    </VStack>
  );
}

/** The name matches the widget's entry in app.config.ts. */
export const nextOrderWidget = createWidget('NextOrderWidget', NextOrderWidget);

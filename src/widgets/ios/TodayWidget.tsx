import { HStack, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  background,
  clipShape,
  containerBackground,
  font,
  foregroundStyle,
  lineLimit,
  minimumScaleFactor,
  padding,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { WidgetProps } from '../widgetProps';

/** iOS passes empty props when it draws the placeholder. */
function TodayWidget(
  { content, palette, homeLink }: Partial<WidgetProps>,
  environment: WidgetEnvironment,
): ReactElement {
  'widget';
  if (!content || !palette || !homeLink) {
    return (
      <Text modifiers={[containerBackground('white', 'widget'), foregroundStyle('gray')]}>
        Posybook
      </Text>
    );
  }

  const renderText = (
    text: string,
    size: number,
    weight: 'bold' | 'regular',
    color: string,
  ): ReactElement => (
    <Text
      modifiers={[
        font({ size, weight }),
        foregroundStyle(color),
        lineLimit(1),
        minimumScaleFactor(0.75),
      ]}
    >
      {text}
    </Text>
  );

  // A tinted Home Screen draws every colour as white, which would hide a pill's text.
  const renderPill = (label: string, textColor: string, backgroundColor: string): ReactElement => (
    <HStack
      modifiers={[
        padding({ horizontal: 7, vertical: 2 }),
        background(environment.widgetRenderingMode === 'accented' ? 'clear' : backgroundColor),
        clipShape('capsule'),
      ]}
    >
      {renderText(label, 11, 'bold', textColor)}
    </HStack>
  );

  return (
    <VStack
      alignment="leading"
      spacing={2}
      modifiers={[containerBackground(palette.surface, 'widget'), widgetURL(homeLink)]}
    >
      <HStack>
        {renderText(content.title, 13, 'bold', palette.accent)}
        <Spacer />
        {content.lateLabel !== '' &&
          renderPill(content.lateLabel, palette.lateText, palette.lateBackground)}
      </HStack>
      {content.count === '' ? (
        <Text
          modifiers={[
            font({ size: 15, weight: 'semibold' }),
            foregroundStyle(palette.ink),
            lineLimit(2),
          ]}
        >
          {content.countLabel}
        </Text>
      ) : (
        <HStack alignment="firstTextBaseline" spacing={4}>
          {renderText(content.count, 32, 'bold', palette.ink)}
          {renderText(content.countLabel, 12, 'regular', palette.muted)}
        </HStack>
      )}
      <Spacer minLength={0} />
      {content.nextTime !== '' && (
        <VStack alignment="leading" spacing={2}>
          {renderText(content.nextTime, 15, 'bold', palette.ink)}
          {renderText(content.nextOrder, 12, 'regular', palette.muted)}
          {renderPill(content.nextStatusLabel, palette.statusText, palette.statusBackground)}
        </VStack>
      )}
    </VStack>
  );
}

/** The name matches the widget's entry in app.config.ts. */
export const todayWidget = createWidget('TodayWidget', TodayWidget);

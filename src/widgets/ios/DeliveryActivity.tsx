import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  activityBackgroundTint,
  background,
  clipShape,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  padding,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import { createLiveActivity, type LiveActivityLayout } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { DeliveryProps } from '../widgetProps';

/** The banner is light like the app. The Dynamic Island is always black. */
function DeliveryActivity({ content, palette, link }: DeliveryProps): LiveActivityLayout {
  'widget';
  const renderText = (text: string, size: number, color: string): ReactElement => (
    <Text modifiers={[font({ size, weight: 'bold' }), foregroundStyle(color), lineLimit(1)]}>
      {text}
    </Text>
  );

  const renderDestination = (nameColor: string, addressColor: string): ReactElement => (
    <VStack
      alignment="leading"
      spacing={2}
      modifiers={[frame({ maxWidth: 600, alignment: 'leading' })]}
    >
      {renderText(content.recipient, 18, nameColor)}
      {content.address !== '' && (
        <Text modifiers={[font({ size: 14 }), foregroundStyle(addressColor), lineLimit(2)]}>
          {content.address}
        </Text>
      )}
    </VStack>
  );

  const statusPill = (
    <HStack
      modifiers={[
        padding({ horizontal: 10, vertical: 4 }),
        background(palette.statusBackground),
        clipShape('capsule'),
      ]}
    >
      {renderText(content.statusLabel, 12, palette.statusText)}
    </HStack>
  );

  const icon = (
    <Image
      systemName="bicycle"
      size={15}
      color={palette.statusBackground}
      modifiers={[widgetURL(link)]}
    />
  );

  return {
    banner: (
      <VStack
        alignment="leading"
        spacing={10}
        modifiers={[padding({ all: 16 }), activityBackgroundTint(palette.surface), widgetURL(link)]}
      >
        <HStack spacing={8}>
          {statusPill}
          {renderText(content.number, 14, palette.muted)}
          <Spacer />
          {renderText(content.dueTime, 20, palette.accent)}
        </HStack>
        {renderDestination(palette.ink, palette.muted)}
      </VStack>
    ),
    compactLeading: icon,
    compactTrailing: renderText(content.dueTime, 14, palette.surface),
    minimal: icon,
    expandedLeading: <HStack modifiers={[padding({ leading: 6 })]}>{statusPill}</HStack>,
    expandedTrailing: (
      <HStack modifiers={[padding({ trailing: 6 })]}>
        {renderText(content.dueTime, 18, palette.surface)}
      </HStack>
    ),
    expandedBottom: (
      <HStack modifiers={[padding({ horizontal: 6 }), widgetURL(link)]}>
        {renderDestination(palette.surface, palette.statusBackground)}
      </HStack>
    ),
  };
}

export const deliveryActivity = createLiveActivity('DeliveryActivity', DeliveryActivity);

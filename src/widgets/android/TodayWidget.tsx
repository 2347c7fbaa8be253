import type { ReactElement } from 'react';
import { FlexWidget, TextWidget, type ColorProp } from 'react-native-android-widget';

import type { WidgetProps } from '../widgetProps';

// The library calls these components as plain functions, so they can use no hook.

export function TodayWidget({ content, palette, homeLink }: WidgetProps): ReactElement {
  const { title, count, countLabel, lateLabel, nextTime, nextOrder } = content;
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: homeLink }}
      accessibilityLabel={[title, `${count} ${countLabel}`.trim(), lateLabel, nextTime]
        .filter(Boolean)
        .join('. ')}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: 'space-between',
        padding: 14,
        borderRadius: 20,
        backgroundColor: palette.surface,
      }}
    >
      <FlexWidget style={{ width: 'match_parent' }}>
        <FlexWidget
          style={{
            width: 'match_parent',
            flexDirection: 'row',
            alignItems: 'center',
            justifyContent: 'space-between',
          }}
        >
          <TextLine text={title} size={13} color={palette.accent} isBold />
          {lateLabel !== '' && (
            <Pill
              label={lateLabel}
              color={palette.lateText}
              backgroundColor={palette.lateBackground}
            />
          )}
        </FlexWidget>
        {count === '' ? (
          <TextWidget
            text={countLabel}
            maxLines={2}
            style={{ fontSize: 15, fontWeight: 'bold', color: palette.ink }}
          />
        ) : (
          <FlexWidget style={{ flexDirection: 'row', alignItems: 'center', flexGap: 6 }}>
            <TextLine text={count} size={30} color={palette.ink} isBold />
            <TextLine text={countLabel} size={12} color={palette.muted} />
          </FlexWidget>
        )}
      </FlexWidget>
      {nextTime !== '' && (
        <FlexWidget style={{ width: 'match_parent', flexGap: 2 }}>
          <TextLine text={nextTime} size={15} color={palette.ink} isBold />
          <TextLine text={nextOrder} size={12} color={palette.muted} />
          <Pill
            label={content.nextStatusLabel}
            color={palette.statusText}
            backgroundColor={palette.statusBackground}
          />
        </FlexWidget>
      )}
    </FlexWidget>
  );
}

interface TextLineProps {
  text: string;
  size: number;
  color: ColorProp;
  isBold?: boolean;
}

function TextLine({ text, size, color, isBold }: TextLineProps): ReactElement {
  return (
    <TextWidget
      text={text}
      maxLines={1}
      truncate="END"
      style={{ fontSize: size, fontWeight: isBold ? 'bold' : 'normal', color }}
    />
  );
}

interface PillProps {
  label: string;
  color: ColorProp;
  backgroundColor: ColorProp;
}

function Pill({ label, color, backgroundColor }: PillProps): ReactElement {
  return (
    <FlexWidget
      style={{ paddingHorizontal: 7, paddingVertical: 2, borderRadius: 10, backgroundColor }}
    >
      <TextLine text={label} size={11} color={color} isBold />
    </FlexWidget>
  );
}

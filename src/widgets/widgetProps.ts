import { createOrderLink, HOME_LINK } from '../domain/reminders/widgetLink';
import type { DeliveryContent, WidgetContent } from '../services/widgetPublisher';
import { colors, type ColorName } from '../theme/colors';
import { STATUS_COLORS } from '../theme/statusStyles';

// An iOS layout runs in the widget extension and sees nothing but its props, colours included.

type HexColor = (typeof colors)[ColorName];

const PALETTE = {
  surface: colors.surface,
  ink: colors.ink,
  muted: colors.muted,
  accent: colors.accent,
  lateText: colors['danger-strong'],
  lateBackground: colors['danger-tint'],
};

type Palette = typeof PALETTE & { statusText: HexColor; statusBackground: HexColor };

export interface WidgetProps {
  content: WidgetContent;
  palette: Palette;
  homeLink: string;
}

export interface DeliveryProps {
  content: DeliveryContent;
  palette: Palette;
  link: string;
}

export function createWidgetProps(content: WidgetContent): WidgetProps {
  return { content, palette: createPalette(content.nextStatus), homeLink: HOME_LINK };
}

export function createDeliveryProps(content: DeliveryContent): DeliveryProps {
  return { content, palette: createPalette('delivering'), link: createOrderLink(content.orderId) };
}

function createPalette(status: WidgetContent['nextStatus']): Palette {
  const { text, background } = STATUS_COLORS[status];
  return { ...PALETTE, statusText: colors[text], statusBackground: colors[background] };
}

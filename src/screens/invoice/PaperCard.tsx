import type { ReactNode, Ref } from 'react';
import { Text, View } from 'react-native';

import { BrandMark } from '../../components/BrandMark';
import { formatPhone } from '../../domain/phone';
import type { Payee } from '../../domain/transferRequest';

/** Keeps the image's layout for its recipient, whatever the text size on this phone. */
const HEADER_MAX_FONT_SCALE = 1.1;

interface PaperCardProps {
  shop: Payee;
  title: string;
  /** At the end of the title row, such as the order number. */
  reference?: string;
  children: ReactNode;
  /** The view to capture. */
  ref: Ref<View>;
}

/** The frame of an image that is sent to a customer. */
export function PaperCard({ shop, title, reference, children, ref }: PaperCardProps): ReactNode {
  const subtitles = shop.phone ? [title, formatPhone(shop.phone)] : [title];
  return (
    // view-shot needs a native view with an opaque background. The padding is the image's margin.
    <View ref={ref} collapsable={false} className="-m-3 bg-canvas p-3">
      <View className="overflow-hidden rounded-2xl border border-line bg-surface">
        <View className="flex-row items-center gap-3 bg-accent p-4">
          <View className="h-11 w-11 items-center justify-center rounded-full bg-accent-strong">
            <BrandMark size={28} />
          </View>
          <View className="flex-1">
            <Text
              maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
              className="text-lg font-bold leading-6 text-surface"
            >
              {shop.name}
            </Text>
            <View className="flex-row flex-wrap gap-x-2.5">
              {subtitles.map((subtitle) => (
                <Text
                  key={subtitle}
                  maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
                  className="text-xs text-surface"
                >
                  {subtitle}
                </Text>
              ))}
            </View>
          </View>
          {reference ? (
            <Text
              maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
              className="text-base font-bold text-surface"
            >
              {reference}
            </Text>
          ) : null}
        </View>
        <View className="gap-2 p-4">{children}</View>
      </View>
    </View>
  );
}

export function PaperTextRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View className="flex-row justify-between gap-3">
      <Text maxFontSizeMultiplier={1.4} className="text-sm text-ink-soft">
        {label}
      </Text>
      <Text
        maxFontSizeMultiplier={1.4}
        className="flex-1 text-right text-sm font-semibold text-ink"
      >
        {value}
      </Text>
    </View>
  );
}

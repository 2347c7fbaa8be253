import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Room for a field's message between the focused input and the keyboard or footer. */
const FOCUSED_INPUT_MARGIN = 56;

interface ScreenProps {
  header?: ReactNode;
  /** Buttons in a row that stays above the home bar and the keyboard. */
  footer?: ReactNode;
  /** `scroll` pads and spaces the children. `fill` is for a child that scrolls itself. */
  layout?: 'scroll' | 'fill';
  children: ReactNode;
}

/** The layout of every screen: safe areas, header, keyboard avoidance and the bottom bar. */
export function Screen({ header, footer, layout = 'scroll', children }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View className="flex-1 bg-canvas" style={{ paddingBottom: footer ? 0 : bottomInset }}>
      <View
        className={header ? 'border-b border-fill bg-surface' : ''}
        style={{ paddingTop: insets.top }}
      >
        {header}
      </View>
      {layout === 'scroll' ? (
        <KeyboardAwareScrollView
          style={{ flex: 1 }}
          contentContainerStyle={{ flexGrow: 1 }}
          bottomOffset={(footer ? footerHeight : 0) + FOCUSED_INPUT_MARGIN}
          keyboardShouldPersistTaps="handled"
        >
          <View className="grow gap-4 p-4">{children}</View>
        </KeyboardAwareScrollView>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            className="flex-row gap-3 border-t border-fill bg-surface px-4 pt-3"
            style={{ paddingBottom: bottomInset + 12 }}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - bottomInset)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

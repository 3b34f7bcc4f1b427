import { createContext, type ReactNode, use } from 'react';
import { KeyboardAvoidingView, ScrollView, type ScrollViewProps, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_BOTTOM_PADDING = 10;
/** How far the tab bar's raised button reaches into a tab screen. */
export const TAB_BUTTON_OVERLAP = 18;

/** An element that every Screen shows between its content and its footer. */
export const ScreenAccessoryContext = createContext<ReactNode>(null);

interface ScreenProps {
  children: ReactNode;
  /** Pinned under the content. It must pad the bottom inset itself, as BottomBar does. */
  footer?: ReactNode;
  /** Whether the tab bar follows the screen and so pads the bottom inset. */
  isTab?: boolean;
}

export function Screen({ children, footer, isTab = false }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const accessory = use(ScreenAccessoryContext);
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingBottom: footer || isTab ? 0 : insets.bottom }}
    >
      {/* The tabs hold the search fields, and the keyboard does not resize an edge-to-edge window. */}
      <KeyboardAvoidingView behavior="padding" enabled={isTab} className="flex-1">
        {children}
      </KeyboardAvoidingView>
      {accessory && (
        <View style={{ paddingBottom: isTab ? TAB_BUTTON_OVERLAP : 0 }}>{accessory}</View>
      )}
      {footer}
    </View>
  );
}

/** The padding that keeps a bar's content above the home indicator or navigation bar. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_PADDING);
}

export function BottomBar({ children }: { children: ReactNode }): ReactNode {
  return (
    <View
      className="flex-row items-center gap-2 border-t border-border bg-surface px-margin pt-2.5"
      style={{ paddingBottom: useBottomPadding() }}
    >
      {children}
    </View>
  );
}

/** The scrolling content of a Screen, inside the screen margin. */
export function ScreenScrollView(props: ScrollViewProps): ReactNode {
  return (
    <ScrollView
      // Lets a hardware keyboard scroll a page that has no control.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerClassName="gap-3 px-margin pb-10"
      {...props}
    />
  );
}

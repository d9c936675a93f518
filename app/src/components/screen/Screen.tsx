import { use, useState, type PropsWithChildren, type ReactNode, type Ref } from "react";
import { Platform, View } from "react-native";
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ModalContext, SessionContext, useAppNavigation } from "../../hooks";
import { ToastBar } from "../toast-bar/ToastBar";
import { DoubleTapGuard } from "./DoubleTapGuard";
import { ScreenHeader } from "./ScreenHeader";
import { useBottomInset } from "./useBottomInset";

/** Keeps a focused field's error line visible above the footer. */
const FOCUSED_FIELD_MARGIN = 56;

type Props = PropsWithChildren<{
  title: string;
  /** False gives the children the whole body with no padding, for a list or a canvas. */
  isScrollable?: boolean;
  /** A bar fixed at the bottom, above the keyboard. */
  footer?: ReactNode;
  hasSyncBadge?: boolean;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}>;

/** The frame of every screen: safe areas, header with Back, body, toast and footer. */
export const Screen = ({
  title,
  isScrollable = true,
  footer,
  hasSyncBadge = true,
  scrollRef,
  children,
}: Props): ReactNode => {
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const modal = use(ModalContext);
  const { bottomInset, isTab } = useBottomInset();
  const [canGoBack] = useState(() => !isTab && navigation.canGoBack());
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View
      className="flex-1 items-center bg-background"
      style={{
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: isTab ? 0 : insets.bottom,
      }}
    >
      <View className="w-full max-w-content flex-1">
        <ScreenHeader
          title={title}
          hasSyncBadge={hasSyncBadge && !modal && use(SessionContext) !== null}
          onBack={modal?.requestClose ?? (canGoBack ? navigation.goBack : undefined)}
        />
        {isScrollable ? (
          <KeyboardAwareScrollView
            ref={scrollRef}
            style={{ flex: 1 }}
            contentContainerStyle={{ flexGrow: 1 }}
            bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
            keyboardShouldPersistTaps="handled"
            // Lets a keyboard scroll a page that has no controls.
            tabIndex={Platform.select({ web: 0 })}
          >
            <View className="grow gap-7 p-4">{children}</View>
          </KeyboardAwareScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <ToastBar />
          {footer ? (
            <View
              className="gap-2 border-t-2 border-foreground bg-background px-4 py-2"
              onLayout={isScrollable ? (event) => setFooterHeight(event.nativeEvent.layout.height) : undefined}
            >
              {footer}
              <DoubleTapGuard />
            </View>
          ) : null}
        </KeyboardStickyView>
      </View>
    </View>
  );
};

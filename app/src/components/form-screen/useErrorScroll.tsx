import { useRef, useState, type ReactNode, type RefObject } from "react";
import { View } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { InvalidFieldsContext } from "../field-frame/FieldFrame";

/** Time for the error lines to render and for their sections to expand. */
const ERROR_LAYOUT_DELAY_MS = 100;

type ErrorScroll = {
  /** For `Screen`. */
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  /** Wraps all the children of the `Screen`. */
  renderContent(children: ReactNode): ReactNode;
  /** Does nothing when no field shows an error. */
  scrollToFirstError(): void;
};

const measureTop = (view: View, container: View): Promise<number> =>
  new Promise((resolve) =>
    view.measureLayout(
      container,
      (_left, top) => resolve(top),
      () => resolve(0),
    ),
  );

export const useErrorScroll = (): ErrorScroll => {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const [invalidFields] = useState(() => new Set<View>());

  const scrollToTopmostField = async (): Promise<void> => {
    const content = contentRef.current;
    if (!content || invalidFields.size === 0) return;
    const tops = await Promise.all([...invalidFields].map((field) => measureTop(field, content)));
    scrollRef.current?.scrollTo({ y: Math.min(...tops) });
  };

  return {
    scrollRef,
    renderContent: (children) => (
      <View ref={contentRef} collapsable={false} className="gap-7">
        <InvalidFieldsContext value={invalidFields}>{children}</InvalidFieldsContext>
      </View>
    ),
    scrollToFirstError: () => void setTimeout(scrollToTopmostField, ERROR_LAYOUT_DELAY_MS),
  };
};

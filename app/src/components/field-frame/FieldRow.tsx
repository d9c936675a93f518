import { Children, type PropsWithChildren, type ReactNode } from "react";
import { View } from "react-native";
import { useGlyphWidth } from "../../theme";

const MIN_COLUMN_CHARACTER_COUNT = 14;

/** Puts short fields side by side in equal columns, and wraps them when the text is large. */
export const FieldRow = ({ children }: PropsWithChildren): ReactNode => {
  const flexBasis = useGlyphWidth("body") * MIN_COLUMN_CHARACTER_COUNT;
  return (
    <View className="flex-row flex-wrap gap-4">
      {Children.map(children, (child) =>
        child ? (
          <View className="grow" style={{ flexBasis }}>
            {child}
          </View>
        ) : null,
      )}
    </View>
  );
};

import { clampValue } from "@cloverleaf/core/math";
import { memo, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { GLYPH_WIDTH_RATIO, useGlyphWidth } from "../../theme";
import { AppText } from "../app-text/AppText";
import { IconButton } from "../button/IconButton";
import { SyncBadge } from "../sync-badge/SyncBadge";

const MIN_TITLE_SIZE = 20;
const MAX_TITLE_SIZE = 40;
const BACK_BUTTON_SLOT_WIDTH = 56;
/** "OFFLINE" and the padding around it. */
const BADGE_CHARACTER_COUNT = 7;
const BADGE_PADDING = 32;

type Props = { title: string; hasSyncBadge: boolean; onBack?: () => void };

export const ScreenHeader = memo(({ title, hasSyncBadge, onBack }: Props): ReactNode => {
  const badgeSlotWidth = Math.ceil(useGlyphWidth("help") * BADGE_CHARACTER_COUNT) + BADGE_PADDING;
  const slotWidth = hasSyncBadge ? badgeSlotWidth : BACK_BUTTON_SLOT_WIDTH;
  const fittedSize = (useWindowDimensions().width - 2 * slotWidth) / ((title.length + 1) * GLYPH_WIDTH_RATIO);
  const fontSize = Math.floor(clampValue(fittedSize, MIN_TITLE_SIZE, MAX_TITLE_SIZE));
  return (
    <View className="min-h-14 flex-row items-center">
      <View className="pl-1" style={{ width: slotWidth }}>
        {onBack && <IconButton icon="chevronLeft" label="Back" onPress={onBack} />}
      </View>
      <AppText
        role="heading"
        aria-level={1}
        allowFontScaling={false}
        className="flex-1 text-center uppercase"
        style={{ fontSize, lineHeight: fontSize + 2 }}
      >
        {title}
      </AppText>
      <View className="items-end pr-3" style={{ width: slotWidth }}>
        {hasSyncBadge && <SyncBadge />}
      </View>
    </View>
  );
});

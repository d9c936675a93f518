import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { ReactNode, Ref } from "react";

/** FlashList's default on phones. In a browser it would render twice as far beyond the viewport. */
const DRAW_DISTANCE_PX = 250;
/** The default lays out the first screen two rows at a time. */
const OVERRIDE_PROPS = { initialDrawBatchSize: 16 };
/** Anchoring to a row would hide an item added at the top, and move a header's fields while the user types. */
const NO_ANCHORING = { disabled: true };

/** A `FlashList` with the settings of every list in the app. */
export const VirtualList = <Item,>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }): ReactNode => (
  <FlashList
    drawDistance={DRAW_DISTANCE_PX}
    overrideProps={OVERRIDE_PROPS}
    maintainVisibleContentPosition={NO_ANCHORING}
    keyboardShouldPersistTaps="handled"
    {...props}
  />
);

import { FlashList } from "@shopify/flash-list";
import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from "react";
import { AppText } from "../../../components";
import { useChildRows } from "../../../hooks";
import { ShotRow } from "./ShotRow";

type Props = { stringId: string; header: ReactElement };

/** Lists the shots newest first, so that the latest is always beside the statistics. */
export const ShotList = ({ stringId, header }: Props): ReactNode => {
  const shots = useChildRows("shots", stringId);
  const newestFirst = useMemo(() => [...shots].reverse(), [shots]);
  const [expandedShotId, setExpandedShotId] = useState<string | null>(null);
  const toggleShot = useCallback(
    (shotId: string) => setExpandedShotId((current) => (current === shotId ? null : shotId)),
    [],
  );
  return (
    <FlashList
      data={newestFirst}
      keyExtractor={(shot) => shot.id}
      renderItem={({ item, index }) => (
        <ShotRow
          shot={item}
          shotNumber={shots.length - index}
          isExpanded={item.id === expandedShotId}
          onToggle={toggleShot}
        />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <AppText tone="secondary" className="p-4">
          No shots listed.
        </AppText>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
    />
  );
};

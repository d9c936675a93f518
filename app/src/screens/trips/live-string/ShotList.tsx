import { findOutlierIndexes } from "@cloverleaf/core/statistics";
import type { FlashListRef } from "@shopify/flash-list";
import { useCallback, useMemo, useRef, useState, type ReactElement, type ReactNode } from "react";
import { AppText, ScreenModal, VirtualList } from "../../../components";
import { useChildRows } from "../../../hooks";
import type { Shot, ShotString } from "../../../services/recording";
import { PairingChooser } from "../../recording/live-target/PairingChooser";
import { useHitsByShotId } from "../../recording/useHitsByShotId";
import { ShotRow } from "./ShotRow";
import { VelocityEditor } from "./VelocityEditor";

const findOutlierIds = (shots: readonly Shot[]): Set<string> => {
  const measuredShots = shots.filter(({ velocityFps, isExcluded }) => velocityFps !== null && !isExcluded);
  const indexes = findOutlierIndexes(measuredShots.map(({ velocityFps }) => velocityFps!));
  return new Set(indexes.map((index) => measuredShots[index]!.id));
};

type Props = { shotString: ShotString; header: ReactElement; footer: ReactElement | null };

/** Lists the shots newest first, so that the latest is always beside the statistics. */
export const ShotList = ({ shotString, header, footer }: Props): ReactNode => {
  const shots = useChildRows("shots", shotString.id);
  const newestFirst = useMemo(() => [...shots].reverse(), [shots]);
  const hitsByShotId = useHitsByShotId(shotString.tripId);
  const outlierIds = useMemo(() => findOutlierIds(shots), [shots]);
  const [expandedShotId, setExpandedShotId] = useState<string | null>(null);
  const [pairingShotId, setPairingShotId] = useState<string | null>(null);
  const pairingHit = hitsByShotId.get(pairingShotId ?? "");
  const toggleShot = useCallback(
    (shotId: string) => setExpandedShotId((current) => (current === shotId ? null : shotId)),
    [],
  );
  const [editedShotId, setEditedShotId] = useState<string | null>(null);
  const editedShot = editedShotId === null ? undefined : shots.find(({ id }) => id === editedShotId);
  const closeEditor = (): void => setEditedShotId(null);

  const listRef = useRef<FlashListRef<Shot>>(null);
  const scrollRowIntoView = (index: number, heightPx: number): void => {
    const list = listRef.current;
    const rowLayout = list?.getLayout(index);
    if (!list || !rowLayout) return;
    const offset = list.getFirstItemOffset() + rowLayout.y + Math.min(heightPx - list.getWindowSize().height, 0);
    if (offset > list.getAbsoluteLastScrollOffset()) list.scrollToOffset({ offset, animated: true });
  };

  return (
    <>
      <VirtualList
        ref={listRef}
        data={newestFirst}
        keyExtractor={(shot) => shot.id}
        renderItem={({ item, index }) => (
          <ShotRow
            shot={item}
            hit={hitsByShotId.get(item.id)}
            shotNumber={shots.length - index}
            isOutlier={outlierIds.has(item.id)}
            isExpanded={item.id === expandedShotId}
            onToggle={toggleShot}
            onExpandedLayout={item.id === expandedShotId ? (heightPx) => scrollRowIntoView(index, heightPx) : undefined}
            onEditVelocity={setEditedShotId}
            onChangePairing={setPairingShotId}
          />
        )}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        ListEmptyComponent={
          <AppText tone="secondary" className="px-4 py-2">
            No shots listed.
          </AppText>
        }
      />
      {pairingHit && <PairingChooser shotString={shotString} hit={pairingHit} onClose={() => setPairingShotId(null)} />}
      {editedShot && (
        <ScreenModal label="Edit velocity" onClose={closeEditor}>
          <VelocityEditor shot={editedShot} shotNumber={shots.indexOf(editedShot) + 1} onClose={closeEditor} />
        </ScreenModal>
      )}
    </>
  );
};

import type { ReactNode } from "react";
import { AppText, CardList, Screen, ScreenModal, type CardContent } from "../../../components";
import { useChildRows, useCommit, useSession, useUnits } from "../../../hooks";
import { correctPairing, type Hit, type Shot, type ShotString } from "../../../services/recording";
import { formatHitOffset, formatShotVelocity } from "../recording-text";
import { expireUndoOnRoundChange } from "../undo-expiry";
import { useHitsByShotId } from "../useHitsByShotId";

type Props = { shotString: ShotString; hit: Hit; onClose(): void };

export const PairingChooser = ({ shotString, hit, onClose }: Props): ReactNode => {
  const { store } = useSession();
  const units = useUnits();
  const commit = useCommit();
  const shots = useChildRows("shots", shotString.id);
  const hitsByShotId = useHitsByShotId(shotString.tripId);

  const describeShot = (shot: Shot): CardContent => {
    const pairedHit = hitsByShotId.get(shot.id);
    return {
      title: `Shot ${shots.indexOf(shot) + 1}`,
      metadata: [pairedHit ? formatHitOffset(store, pairedHit, units) : "No hit yet"],
      quantity: formatShotVelocity(shot, units),
      tag: shot.id === hit.shotId ? "Paired now" : undefined,
    };
  };
  const pairWithShot = (shot: Shot | null): void => {
    onClose();
    commit("Change pairing", (transaction) => correctPairing(transaction, store, shotString, hit, shot), {
      undoMessage: shot ? "Pairing saved" : "Added a round without a reading",
    });
    expireUndoOnRoundChange(store);
  };

  return (
    <ScreenModal label="Which shot?" onClose={onClose}>
      <Screen title="Which shot?" isScrollable={false}>
        <CardList<Shot>
          items={[...shots].reverse()}
          describeItem={describeShot}
          onPressItem={pairWithShot}
          header={
            <AppText tone="secondary" className="px-4">
              {`This hit: ${formatHitOffset(store, hit, units)}. Choosing a shot that has a hit swaps the two.`}
            </AppText>
          }
          empty={{ title: "No shots", message: "Make this hit a round of its own." }}
          addAction={{ label: "Its own round", onPress: () => pairWithShot(null) }}
        />
      </Screen>
    </ScreenModal>
  );
};

import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { AppText, Button } from "../../../components";
import { useChildRows, useCommit, useSession, useUnits } from "../../../hooks";
import { deleteHit, type Hit, type ShotString } from "../../../services/recording";
import { formatShotVelocity } from "../recording-text";
import { expireUndoOnRoundChange } from "../undo-expiry";
import { PairingChooser } from "./PairingChooser";

type Props = { shotString: ShotString; hit: Hit };

export const HitActions = ({ shotString, hit }: Props): ReactNode => {
  const { store } = useSession();
  const units = useUnits();
  const commit = useCommit();
  const [isPairing, setIsPairing] = useState(false);
  const shots = useChildRows("shots", shotString.id);
  const shotIndex = shots.findIndex(({ id }) => id === hit.shotId);
  const shot = shots[shotIndex];
  const removeHit = (): void => {
    commit("Delete hit", (transaction) => deleteHit(transaction, store, shotString.tripId, hit), {
      undoMessage: "Deleted the hit",
    });
    expireUndoOnRoundChange(store);
  };

  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <AppText size="help" tone="secondary" className="uppercase">
          {shot ? `Shot ${shotIndex + 1}` : "Hit"}
        </AppText>
        <AppText>{shot ? formatShotVelocity(shot, units) : "Not paired"}</AppText>
      </View>
      <Button label="Pairing" accessibleName="Change pairing" onPress={() => setIsPairing(true)} />
      <Button variant="destructive" label="Delete" accessibleName="Delete hit" onPress={removeHit} />
      {isPairing && <PairingChooser shotString={shotString} hit={hit} onClose={() => setIsPairing(false)} />}
    </View>
  );
};

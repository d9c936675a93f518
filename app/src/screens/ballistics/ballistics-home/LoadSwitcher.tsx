import { useState, type ReactNode } from "react";
import { Keyboard, Pressable } from "react-native";
import { CardList, HelpText, Icon, Screen, ScreenModal } from "../../../components";
import { useAccountValue, useLogbookQuery, useSession, useUnits } from "../../../hooks";
import {
  formatMuzzleVelocity,
  getMuzzleVelocity,
  iterateUsedLoads,
  LOAD_CHOICE,
  type LoadIds,
  type SolvableLoad,
} from "../../../services/ballistics";
import { LoadName } from "../parts";

const TITLE = "Switch load";
const OTHER_LOAD_HINT = "For another gun or ammo, go back and open Load profile.";

const LoadChoices = ({ loadIds, onClose }: { loadIds: LoadIds; onClose(): void }): ReactNode => {
  const { store } = useSession();
  const units = useUnits();
  const [, setLoadChoice] = useAccountValue(LOAD_CHOICE);
  const loads = useLogbookQuery((logbook) => [...iterateUsedLoads(logbook)], []);
  return (
    <Screen title={TITLE} isScrollable={false} footer={loads.length > 0 && <HelpText>{OTHER_LOAD_HINT}</HelpText>}>
      <CardList
        items={loads}
        describeItem={({ gunId, ammoId }) => {
          const velocity = getMuzzleVelocity(store, { gunId, ammoId });
          return {
            title: store.getRow("guns", gunId)?.name ?? "Gun",
            metadata: [store.getRow("ammo", ammoId)?.name],
            quantity: velocity ? formatMuzzleVelocity(velocity, units) : undefined,
            tag: gunId === loadIds.gunId && ammoId === loadIds.ammoId ? "Chosen" : undefined,
          };
        }}
        onPressItem={({ gunId, ammoId }) => {
          setLoadChoice({ gunId, ammoId });
          onClose();
        }}
        searchLabel="Search"
        empty={{
          title: "No loads fired yet",
          message: `Those of your trips appear here. ${OTHER_LOAD_HINT}`,
          action: { label: "Go back", onPress: onClose },
        }}
      />
    </Screen>
  );
};

/** The name of the load, as a button that lists the loads used before. */
export const LoadSwitcher = ({ load }: { load: SolvableLoad }): ReactNode => {
  const [isOpen, setIsOpen] = useState(false);
  const closeChoices = (): void => setIsOpen(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label={`${TITLE}: ${load.gun.name}, ${load.ammo.name}`}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
        className="min-h-12 flex-row items-center justify-between gap-2 active:bg-surface"
      >
        <LoadName load={load} />
        <Icon name="chevronDown" />
      </Pressable>
      {isOpen && (
        <ScreenModal label={TITLE} onClose={closeChoices}>
          <LoadChoices loadIds={load.loadIds} onClose={closeChoices} />
        </ScreenModal>
      )}
    </>
  );
};

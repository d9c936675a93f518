import { formatAngleCorrection } from "@cloverleaf/core/groups";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { AppText, Banner, KeyNumber, ValueRow } from "../../../components";
import { useAppNavigation, useLogbookQuery, useUnits } from "../../../hooks";
import {
  formatClickCorrection,
  formatGroupAngle,
  formatGroupOffset,
  getGroupGear,
  type LoggedGroup,
} from "../../../services/targets";
import { useGlyphWidth } from "../../../theme";
import type { AnalysisEditor } from "./useAnalysisEditor";
import { ZeroAdviceRows } from "./ZeroAdviceRows";

type Props = { editor: AnalysisEditor; group: LoggedGroup };

/** The padding and borders on both sides of a key number. */
const HORIZONTAL_INSET = 60;

const useFittedSize = (text: string): "key" | "title" =>
  text.length * useGlyphWidth("key") <= useWindowDimensions().width - HORIZONTAL_INSET ? "key" : "title";

/** The clicks to dial, or what is missing for them. */
const Correction = ({ editor, group }: Props): ReactNode => {
  const navigation = useAppNavigation();
  const { photo } = editor;
  const { gun } = useLogbookQuery((logbook) => getGroupGear(logbook, photo, group.stringId), [photo, group.stringId]);
  const clicksText = formatClickCorrection(group);
  const textSize = useFittedSize(clicksText ?? "");
  if (!group.aimPoint) {
    return (
      <Banner
        message="Offset and clicks need an aim point."
        action={{ label: "Set aim point", onPress: () => editor.openStep("Groups") }}
      />
    );
  }
  if (group.clickValue == null) {
    return gun ? (
      <Banner
        message={`${gun.name} has no optic, so there are no clicks.`}
        action={{
          label: "Add an optic",
          onPress: () => navigation.navigate("GearEditor", { table: "guns", rowId: gun.id }),
        }}
      />
    ) : (
      <Banner
        message="Clicks need a gun with an optic, and this trip has no gun."
        action={{ label: "Choose a gun", onPress: () => navigation.navigate("TripEditor", { tripId: photo.tripId }) }}
      />
    );
  }
  if (clicksText === null) return null;
  return (
    <View className="gap-2 border-2 border-foreground px-3 py-2">
      <KeyNumber size={textSize} label="Clicks to the aim point" value={clicksText} />
      {group.isOffsetWithinScatter === true && (
        <AppText size="help">The offset is within the group's own scatter. Fire more shots before you dial.</AppText>
      )}
      <ZeroAdviceRows photo={photo} group={group} />
    </View>
  );
};

export const GroupResult = ({ editor, group }: Props): ReactNode => {
  const units = useUnits();
  const { sizeIn, meanRadiusIn, centerUncertaintyIn, clickValue, clickUnit } = group;
  const sizeText = units.formatQuantity("length", sizeIn);
  const angleText = formatGroupAngle(group, units);
  const correctionText = formatAngleCorrection(group, units);
  const textSize = useFittedSize(sizeText + (angleText ?? ""));
  return (
    <>
      {sizeIn !== null && (
        <View className="flex-row flex-wrap justify-between gap-x-4">
          <KeyNumber size={textSize} label="Group size" value={sizeText} />
          {angleText !== null && <KeyNumber size={textSize} label="Angle" value={angleText} />}
        </View>
      )}
      <Correction editor={editor} group={group} />
      <View>
        {correctionText !== null && <ValueRow label="Correction" value={correctionText} />}
        {group.aimPoint && <ValueRow label="Offset" value={formatGroupOffset(group, units)} />}
        {sizeIn !== null && (
          <>
            <ValueRow label="Mean radius" value={units.formatQuantity("length", meanRadiusIn)} />
            <ValueRow label="Centre, 95% sure" value={`±${units.formatQuantity("length", centerUncertaintyIn)}`} />
          </>
        )}
        {clickValue != null && (
          <ValueRow label="One click" value={`${units.formatTrimmedNumber(clickValue, 4)} ${clickUnit}`} />
        )}
      </View>
    </>
  );
};

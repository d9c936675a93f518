import { renderLadderReport } from "@cloverleaf/core/reports";
import { formatCalendarDate, formatCount, joinMetadata } from "@cloverleaf/core/units";
import type { ReactNode } from "react";
import {
  AppText,
  Button,
  Deferred,
  LinkRow,
  MissingRecordScreen,
  PrintButtons,
  RecordHeading,
  RowDangerZone,
  Screen,
  Section,
} from "../../../components";
import { useRow, useSession, useUnits, type ScreenProps } from "../../../hooks";
import { getLadderReport } from "../../../services/reloading";
import { useStringActions } from "../../trips/useStringActions";
import { useStepSummaries } from "../useStepSummaries";
import { ChargeGrid } from "./ChargeGrid";
import { LadderResults } from "./LadderResults";
import { RecipeChargePicker } from "./RecipeChargePicker";

export const LadderDetailScreen = ({ route, navigation }: ScreenProps<"LadderDetail">): ReactNode => {
  const { ladderTestId } = route.params;
  const { store } = useSession();
  const units = useUnits();
  const { endStrings } = useStringActions();
  const ladderTest = useRow("ladderTests", ladderTestId);
  const recipe = useRow("recipes", ladderTest?.recipeId);
  const gun = useRow("guns", ladderTest?.gunId);
  const summaries = useStepSummaries(ladderTestId);
  if (!ladderTest) return <MissingRecordScreen noun="ladder" />;

  const { name, distanceYd, recipeId, notes } = ladderTest;
  const recordingStrings = summaries.flatMap(({ shotString }) => (shotString?.state === "recording" ? shotString : []));
  const trips = new Set(summaries.flatMap(({ shotString }) => store.getRow("trips", shotString?.tripId) ?? []));
  const isFired = summaries.some(({ step, roundCount }) => roundCount > 0 || step.groupId != null);
  const printButtons = (
    <PrintButtons
      isPrimary={recordingStrings.length === 0}
      printLabel="Print ladder"
      documentName={name}
      renderHtml={() => renderLadderReport(getLadderReport(store, ladderTest), units)}
    />
  );
  const footer =
    recordingStrings.length > 0 ? (
      <Button
        variant="primary"
        label={`End ${formatCount(recordingStrings.length, "string")}`}
        onPress={() => endStrings(recordingStrings)}
      />
    ) : (
      printButtons
    );

  return (
    <Screen title="Ladder" footer={footer}>
      <RecordHeading
        title={name}
        subtitle={joinMetadata([
          recipe?.name,
          gun?.name,
          distanceYd != null && units.formatQuantity("distance", distanceYd),
        ])}
      />
      <ChargeGrid summaries={summaries} />
      <LadderResults ladderTestId={ladderTestId} summaries={summaries} />
      <Deferred>
        {recipe && isFired && <RecipeChargePicker recipe={recipe} summaries={summaries} />}
        <Section title="Setup" isCompact>
          {notes ? <AppText>{notes}</AppText> : null}
          {Array.from(trips, ({ id, date }) => (
            <LinkRow
              key={id}
              label="Trip"
              value={formatCalendarDate(date)}
              onPress={() => navigation.navigate("TripDetail", { tripId: id })}
            />
          ))}
          <LinkRow label="Link strings" onPress={() => navigation.navigate("LadderStrings", { ladderTestId })} />
          <LinkRow label="Link groups" onPress={() => navigation.navigate("LadderSheet", { ladderTestId })} />
          <LinkRow label="Edit ladder" onPress={() => navigation.navigate("LadderEditor", { ladderTestId })} />
          <LinkRow
            label="Recipe"
            value={recipe?.name}
            onPress={() => navigation.navigate("RecipeDetail", { recipeId })}
          />
        </Section>
        {recordingStrings.length > 0 && printButtons}
        <RowDangerZone
          table="ladderTests"
          row={ladderTest}
          noun="ladder"
          consequence="Its strings and groups stay in their trips."
          onDeleted={navigation.goBack}
        />
      </Deferred>
    </Screen>
  );
};

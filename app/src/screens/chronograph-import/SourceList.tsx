import { formatCount, joinMetadata } from "@cloverleaf/core/units";
import type { ReactNode } from "react";
import { View } from "react-native";
import {
  AppText,
  Banner,
  Button,
  ButtonRow,
  HelpText,
  IconButton,
  ProgressBar,
  RadioInput,
  Section,
} from "../../components";
import type { ImportSources } from "./useImportSources";

const VELOCITY_UNITS = ["fps", "m/s"] as const;

type Props = { importSources: ImportSources; showsErrors: boolean; onPaste(): void };

export const SourceList = ({ importSources, showsErrors, onPaste }: Props): ReactNode => {
  const { sources, errorMessages, progress, chooseFiles, chooseUnit, removeSource } = importSources;
  return (
    <Section title="From">
      {errorMessages.map((message, index) => (
        <Banner key={index} isWarning message={message} />
      ))}
      {sources.map((source) => {
        const { brand, unit, shotStrings, skippedSheetNames } = source.content;
        const name = source.fileName ?? "Pasted text";
        return (
          <View key={source.id} className="gap-2">
            <View className="flex-row items-center">
              <View className="flex-1">
                <AppText numberOfLines={2}>{name}</AppText>
                <HelpText>{joinMetadata([brand, unit, formatCount(shotStrings.length, "string")])}</HelpText>
              </View>
              <IconButton icon="close" label={`Remove ${name}`} onPress={() => removeSource(source)} />
            </View>
            {skippedSheetNames.length > 0 && (
              <Banner isWarning message={`No shots found on these sheets: ${skippedSheetNames.join(", ")}.`} />
            )}
            {unit === null && (
              <RadioInput
                isRequired
                label="Measured in"
                options={VELOCITY_UNITS}
                value={source.unit}
                onChange={(chosenUnit) => chooseUnit(source, chosenUnit)}
                error={showsErrors && !source.unit ? "Choose the unit of these velocities." : undefined}
              />
            )}
          </View>
        );
      })}
      {progress ? (
        <ProgressBar {...progress} />
      ) : (
        <ButtonRow>
          <Button label="Add files" onPress={chooseFiles} />
          <Button label={sources.some(({ fileName }) => fileName === null) ? "Edit text" : "Paste"} onPress={onPaste} />
        </ButtonRow>
      )}
    </Section>
  );
};

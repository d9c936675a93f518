import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { AppText, Banner, Button, ButtonRow, Checkbox, Screen, Section, ValueRow } from "../../../components";
import { attemptWrite, SPEECH_PREFERENCE, useDeviceValue, useRecorder } from "../../../hooks";
import { BLUETOOTH_PROBLEM_MESSAGES, CHRONOGRAPH_STATE_LABELS } from "../recording-text";
import { CameraSection } from "./CameraSection";
import { DeviceScanner } from "./DeviceScanner";

const ChronographSection = (): ReactNode => {
  const { chronograph } = useRecorder();
  const { pairedDevice, connectionState } = useStore(chronograph.state);
  const [isSpeechEnabled, setIsSpeechEnabled] = useDeviceValue(SPEECH_PREFERENCE);
  const problemMessage = BLUETOOTH_PROBLEM_MESSAGES[connectionState];
  return (
    <Section title="Chronograph">
      {pairedDevice ? (
        <>
          <View>
            <AppText size="input">{pairedDevice.name}</AppText>
            <ValueRow label="Status" value={CHRONOGRAPH_STATE_LABELS[connectionState]} />
          </View>
          {problemMessage ? <Banner isWarning message={problemMessage} /> : null}
          <ButtonRow>
            {connectionState !== "connected" && (
              <Button label="Connect" onPress={() => chronograph.connectDevice({ shouldPrompt: true })} />
            )}
            <Button
              variant="destructive"
              label="Forget"
              accessibleName="Forget chronograph"
              onPress={() => attemptWrite(chronograph.forgetDevice)}
            />
          </ButtonRow>
        </>
      ) : (
        <DeviceScanner
          service={chronograph}
          scanLabel="Scan for chronographs"
          help="Athlon Rangecraft, BLIPR, FX True Ballistic or FX Pocket Pro. For Garmin Xero, LabRadar or MagnetoSpeed, import the file into a trip."
        />
      )}
      <Checkbox label="Speak each velocity" isChecked={isSpeechEnabled} onChange={setIsSpeechEnabled} />
    </Section>
  );
};

const WeatherMeterSection = (): ReactNode => {
  const { weatherMeter } = useRecorder();
  const { pairedDevice } = useStore(weatherMeter.state);
  return (
    <Section title="Weather meter">
      {pairedDevice ? (
        <>
          <View>
            <AppText size="input">{pairedDevice.name}</AppText>
            <AppText tone="secondary">Fetch weather reads it.</AppText>
          </View>
          <Button
            variant="destructive"
            label="Forget"
            accessibleName="Forget Kestrel"
            onPress={() => attemptWrite(weatherMeter.forgetDevice)}
          />
        </>
      ) : (
        <DeviceScanner
          service={weatherMeter}
          scanLabel="Scan for a Kestrel"
          help="Kestrel 5000 series with LiNK. Pair it here, not in the phone's settings."
        />
      )}
    </Section>
  );
};

export const DevicesScreen = (): ReactNode => (
  <Screen title="Devices">
    <ChronographSection />
    <CameraSection />
    <WeatherMeterSection />
  </Screen>
);

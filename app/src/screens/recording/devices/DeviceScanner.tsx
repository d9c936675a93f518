import { useEffect, useRef, useState, type ReactNode } from "react";
import { Banner, Button, HelpText, ListCard } from "../../../components";
import { attemptWrite } from "../../../hooks";
import type { ScanState } from "../../../services/bluetooth";
import type { Unsubscribe } from "../../../services/observable";
import { BLUETOOTH_PROBLEM_MESSAGES } from "../recording-text";

type Props<Device> = {
  scanLabel: string;
  help: string;
  service: { scanDevices(listener: (state: ScanState<Device>) => void): Unsubscribe; pairDevice(device: Device): void };
};

export const DeviceScanner = <Device extends { deviceId: string; name: string }>({
  scanLabel,
  help,
  service,
}: Props<Device>): ReactNode => {
  const [scan, setScan] = useState<ScanState<Device> | null>(null);
  const stopScan = useRef<Unsubscribe | null>(null);
  useEffect(() => () => stopScan.current?.(), []);

  const cancelScan = (): void => {
    stopScan.current?.();
    setScan(null);
  };
  const problemMessage = scan && BLUETOOTH_PROBLEM_MESSAGES[scan.status];
  return (
    <>
      <HelpText>{help}</HelpText>
      {scan?.devices.map((device) => (
        <ListCard
          key={device.deviceId}
          title={device.name}
          metadata={["Tap to pair"]}
          onPress={() => attemptWrite(() => service.pairDevice(device))}
        />
      ))}
      {problemMessage ? <Banner isWarning message={problemMessage} /> : null}
      {scan?.status === "finished" && scan.devices.length === 0 && (
        <Banner message="Nothing found. Switch the device on and close its maker's app." />
      )}
      {scan?.status === "scanning" ? (
        <Button label="Scanning... Stop" onPress={cancelScan} />
      ) : (
        <Button label={scanLabel} onPress={() => (stopScan.current = service.scanDevices(setScan))} />
      )}
    </>
  );
};

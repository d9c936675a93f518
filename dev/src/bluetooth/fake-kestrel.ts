import { encodeUint16, type FakePeripheral } from "./fake-peripheral";

const MEASUREMENTS_UUID = "03290310-eab4-dea1-b24e-44ec023874db";

export type FakeWeather = { windMps: number; tempC: number; humidityPct: number; pressureHpa: number };

export const createFakeKestrel = (getWeather: () => FakeWeather): FakePeripheral => {
  const encodePacket = (): Uint8Array => {
    const { windMps, tempC, humidityPct, pressureHpa } = getWeather();
    const fields = [windMps * 1000, tempC * 100, 0x8001, humidityPct * 100, pressureHpa * 10, 0xffff, 0, 0, 0, 0];
    return Uint8Array.from(fields.flatMap(encodeUint16));
  };
  return {
    advertisement: { deviceId: "kestrel", name: "WEATHER - 2451093", serviceUuids: [] },
    serviceUuid: "03290000-eab4-dea1-b24e-44ec023874db",
    readValue: (uuid) => (uuid === MEASUREMENTS_UUID ? encodePacket() : undefined),
    sendPeriodicValues: (notify) => notify(MEASUREMENTS_UUID, encodePacket()),
  };
};

import { solveTrajectory } from "@cloverleaf/core/ballistics";
import { measureGroup } from "@cloverleaf/core/groups";
import { runInTimeSlices, type SlicedTask } from "@cloverleaf/core/scheduling";
import { Image } from "expo-image";
import { startTransition, useEffect, useState, type ReactNode } from "react";
import { useForm } from "react-hook-form";
import { View } from "react-native";
import { useStore } from "zustand";
import { Chart, SwipeToDelete, type CanvasMarker, type ChartSeries } from "../components";
import { ZoomableTarget } from "../components/target-canvas/ZoomableTarget";
import { useSession } from "../hooks";
import { gunForm } from "../screens/gear/forms";
import { resolveSetup } from "../services/ballistics";
import { fillCostCaches } from "../services/inventory";
import { ALL_TIME, getShootingTotals } from "../services/shooting-totals";
import type { LogbookStore } from "../services/store";
import { TAB_SCREENS } from "./HomeTabs";
import { STACK_SCREENS } from "./routes";

/** Leaves the thread to the first screen. */
const PRELOAD_DELAY_MS = 300;

/** With inline requires, each call evaluates one module. The catalogue, spreadsheet reader and detector are left out. */
const MODULE_GETTERS: readonly (() => unknown)[] = [
  () => resolveSetup,
  () => solveTrajectory,
  () => measureGroup,
  () => useForm,
  () => gunForm,
  ...Object.values(TAB_SCREENS),
  ...Object.values(STACK_SCREENS),
];

const SAMPLE_SERIES: ChartSeries[] = [{ kind: "line", points: [{ x: 0, y: 0 }] }];
const SAMPLE_AXIS = { title: "" };
const SAMPLE_SIZE = { width: 1, height: 1 };
const SAMPLE_MARKERS: CanvasMarker[] = [{ id: "", kind: "aim", x: 0, y: 0, label: " " }];

function* fillCaches(store: LogbookStore): SlicedTask<void> {
  yield* store.preloadTables();
  for (const getModule of MODULE_GETTERS) yield void getModule();
  for (const { id } of store.listRows("shotStrings")) yield void store.getShotSummary(id);
  yield* fillCostCaches(store);
  yield;
  getShootingTotals(store, ALL_TIME);
}

/** Reads the logbook and the screens' code in short steps after launch and after a long pull, so that no tap waits. */
export const Preloader = (): ReactNode => {
  const { store, syncEngine } = useSession();
  const isPulling = useStore(syncEngine.status, (status) => status.pullProgress !== null);
  const [hasSamples, setHasSamples] = useState(false);
  useEffect(() => {
    if (isPulling) return;
    const controller = new AbortController();
    const timer = setTimeout(() => {
      runInTimeSlices(fillCaches(store), { signal: controller.signal }).then(
        () => startTransition(() => setHasSamples(true)),
        // A storage error recurs, and is reported, at the read that needs the table.
        () => {},
      );
    }, PRELOAD_DELAY_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [isPulling, store]);
  useEffect(() => setHasSamples(false), [hasSamples]);

  // The gesture, chart, image and canvas libraries evaluate most of their modules only when a component mounts, so
  // one of each is mounted once.
  return (
    hasSamples && (
      <View aria-hidden className="hidden">
        <SwipeToDelete onDelete={() => {}} />
        <Chart label="" series={SAMPLE_SERIES} xAxis={SAMPLE_AXIS} yAxis={SAMPLE_AXIS} />
        <Image />
        <ZoomableTarget
          label=""
          viewSize={SAMPLE_SIZE}
          background={{ kind: "grid", cellCount: 1 }}
          markers={SAMPLE_MARKERS}
        />
      </View>
    )
  );
};

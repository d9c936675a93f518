import { createContext, use } from "react";
import type { Recorder } from "../services/recording";

export const RecorderContext = createContext<Recorder | null>(null);

export const useRecorder = (): Recorder => {
  const recorder = use(RecorderContext);
  if (!recorder) throw new Error("useRecorder requires a RecorderContext provider");
  return recorder;
};

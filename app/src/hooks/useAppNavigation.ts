import { useNavigation, type NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackNavigationProp, NativeStackScreenProps } from "@react-navigation/native-stack";
import type { ComponentType } from "react";

export type TabParamList = Record<"Trips" | "Ballistics" | "Reloading" | "Gear" | "Settings", undefined>;

/** Parameters of each stack route. Each feature's `routes.ts` adds its own by declaration merging. */
export interface RouteParams {
  Home: NavigatorScreenParams<TabParamList> | undefined;
  Sync: undefined;
}

export type StackParamList = { [Name in keyof RouteParams]: RouteParams[Name] };
export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<StackParamList, Name>;
/** Each entry is a getter, so that a screen's module is evaluated when it first opens. */
export type ScreenRegistry = { [Name in keyof RouteParams]?: () => ComponentType<ScreenProps<Name>> };

export const useAppNavigation = (): NativeStackNavigationProp<StackParamList> =>
  useNavigation<NativeStackNavigationProp<StackParamList>>();

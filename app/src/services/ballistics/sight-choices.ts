import type { SolvableLoad } from "./setup";

type Sight = Pick<SolvableLoad, "gun" | "optic">;

/** Returns the key under which a choice for the gun's optic, or for its open sights, is stored. */
export const getSightId = ({ gun, optic }: Sight): string => optic?.id ?? `${gun.id}/open-sights`;

/** Releases before 1.2 stored each choice under the gun's id. */
export const findSightChoice = <Value>(choices: Readonly<Record<string, Value>>, sight: Sight): Value | undefined =>
  choices[getSightId(sight)] ?? choices[sight.gun.id];

import type { ReactNode } from "react";
import { Banner } from "../../../components";
import type { SolvableLoad } from "../../../services/ballistics";

export const OutdatedVelocityBanner = ({ load: { velocity } }: { load: SolvableLoad }): ReactNode =>
  velocity.isOutdated && (
    <Banner
      isWarning
      message={`The ${velocity.source} velocity is out of date: the barrel was changed since. Measure or true it again.`}
    />
  );

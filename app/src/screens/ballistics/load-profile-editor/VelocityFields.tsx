import { selectMuzzleVelocity } from "@cloverleaf/core/ballistics";
import type { Row } from "@cloverleaf/core/schema";
import { formatDate } from "@cloverleaf/core/units";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { Banner, NumberField, Section, ValueRow } from "../../../components";
import { useSession, useUnits, type Editor } from "../../../hooks";
import {
  formatMuzzleVelocity,
  getLoadVelocitySource,
  isVelocityOutdated,
  type LoadProfileValues,
} from "../../../services/ballistics";

type Props = { editor: Editor<LoadProfileValues>; ammo: Row<"ammo">; profile: Row<"loadProfiles"> | undefined };

export const VelocityFields = ({ editor: { control, form }, ammo, profile }: Props): ReactNode => {
  const { store } = useSession();
  const units = useUnits();
  const [measuredVelocityFps, trueVelocityFps] = useWatch({
    control,
    name: ["measuredVelocityFps", "trueVelocityFps"],
  });
  const isUnchanged = {
    published: true,
    measured: measuredVelocityFps != null && measuredVelocityFps === profile?.measuredVelocityFps,
    trued: trueVelocityFps != null && trueVelocityFps === profile?.trueVelocityFps,
  };
  const isOutdated = (source: keyof typeof isUnchanged): boolean =>
    isUnchanged[source] && isVelocityOutdated(store, profile, source);
  const describeAge = (source: "measured" | "trued", recordedAt: number | null | undefined): string | undefined => {
    if (isOutdated(source)) return "Out of date: the barrel was changed since.";
    return isUnchanged[source] && recordedAt != null ? `From ${formatDate(recordedAt)}.` : undefined;
  };
  const velocity = selectMuzzleVelocity(ammo, { measuredVelocityFps, trueVelocityFps });
  const velocityText =
    velocity === null || Number.isNaN(velocity.velocityFps)
      ? null
      : formatMuzzleVelocity(
          {
            velocityFps: velocity.velocityFps,
            source: getLoadVelocitySource(velocity.source, ammo),
            isOutdated: isOutdated(velocity.source),
          },
          units,
        );

  return (
    <Section title="Muzzle velocity">
      <NumberField
        control={control}
        name="measuredVelocityFps"
        label="Measured velocity"
        unit="velocity"
        help={describeAge("measured", profile?.measuredAt) ?? "A chronograph average from this gun."}
      />
      <NumberField
        control={control}
        name="trueVelocityFps"
        label="Trued velocity"
        unit="velocity"
        help={describeAge("trued", profile?.truedAt) ?? "Worked out from real drop. It is used first."}
      />
      {isUnchanged.trued && !isUnchanged.measured && measuredVelocityFps != null && (
        <Banner
          isWarning
          message="The older trued velocity is still used in place of this measurement."
          action={{ label: "Clear trued velocity", onPress: () => form.setValue("trueVelocityFps", null) }}
        />
      )}
      <ValueRow label="In use" value={velocityText} />
    </Section>
  );
};

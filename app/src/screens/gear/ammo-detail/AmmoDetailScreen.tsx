import { findFactoryLoad } from "@cloverleaf/core/catalogue";
import { joinMetadata } from "@cloverleaf/core/units";
import type { ReactNode } from "react";
import {
  Artwork,
  Button,
  Deferred,
  KeyNumber,
  MissingRecordScreen,
  RecordHeading,
  RowDangerZone,
  Screen,
  Section,
  ValueRow,
} from "../../../components";
import { useIsDeleted, useLogbookQuery, useRow, useUnits, type ScreenProps } from "../../../hooks";
import { countLoggedRounds } from "../../../services/round-counts";
import { RecipeDetail } from "../../reloading/recipe-detail/RecipeDetail";
import { StockSections } from "../../reloading/stock/StockSections";
import { RecentTrips } from "../../trips/trip-list/RecentTrips";
import { formatBallisticCoefficient, getAmmoMetadata } from "../gear-text";

export const AmmoDetailScreen = ({ route, navigation }: ScreenProps<"AmmoDetail">): ReactNode => {
  const { ammoId } = route.params;
  const units = useUnits();
  const ammo = useRow("ammo", ammoId);
  const roundCount = useLogbookQuery((logbook) => countLoggedRounds(logbook, "ammoId", ammoId), [ammoId]);
  const isDeleted = useIsDeleted("ammo", ammoId);
  if (!ammo) return <MissingRecordScreen noun="ammo" />;
  if (ammo.recipeId) return <RecipeDetail recipeId={ammo.recipeId} />;

  const testBarrelIn = ammo.factoryLoadId ? findFactoryLoad(ammo.factoryLoadId)?.testBarrelIn : null;
  return (
    <Screen
      title="Ammo"
      footer={
        <Button
          variant="primary"
          label="Edit ammo"
          onPress={() => navigation.navigate("GearEditor", { table: "ammo", rowId: ammoId })}
        />
      }
    >
      <RecordHeading
        title={ammo.name}
        subtitle={joinMetadata(getAmmoMetadata(ammo, units))}
        tag={isDeleted ? "Deleted" : undefined}
      />
      <Artwork name="ammo" size="large" />
      <KeyNumber label="Rounds fired" value={String(roundCount)} />
      <Section title="Ballistics" isCompact>
        <ValueRow label="Velocity" value={units.formatQuantity("velocity", ammo.velocityFps)} />
        {testBarrelIn != null && (
          <ValueRow label="Test barrel" value={units.formatQuantity("length", testBarrelIn, 1)} />
        )}
        <ValueRow label="BC" value={formatBallisticCoefficient(ammo, units)} />
        <ValueRow label="Diameter" value={units.formatQuantity("fineLength", ammo.bulletDiameterIn)} />
        <ValueRow label="Bullet length" value={units.formatQuantity("fineLength", ammo.bulletLengthIn)} />
      </Section>
      <StockSections itemId={ammoId} />
      <Deferred>
        <RecentTrips field="ammoId" gearId={ammoId} />
        <RowDangerZone table="ammo" row={ammo} noun="ammo" onDeleted={navigation.goBack} />
      </Deferred>
    </Screen>
  );
};

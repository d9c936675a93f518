import type { ReactNode } from "react";
import { Artwork, EmptyMessage } from "../../../components";
import { useAppNavigation } from "../../../hooks";

export const EmptyComparison = (props: { title: string; message: string }): ReactNode => {
  const navigation = useAppNavigation();
  const action = { label: "Open trips", onPress: () => navigation.popTo("Home", { screen: "Trips" }) };
  return <EmptyMessage {...props} artwork={<Artwork name="ammo" size="large" />} action={action} />;
};

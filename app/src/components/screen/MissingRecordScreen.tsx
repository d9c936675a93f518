import type { ReactNode } from "react";
import { EmptyMessage } from "../empty-message/EmptyMessage";
import { Screen } from "./Screen";

type Props = { noun: string };

/** Replaces a screen whose record was deleted while it was open. */
export const MissingRecordScreen = ({ noun }: Props): ReactNode => (
  <Screen title={noun}>
    <EmptyMessage title="Not in the logbook" message={`This ${noun} was deleted.`} />
  </Screen>
);

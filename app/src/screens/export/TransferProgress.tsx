import type { ReactNode } from "react";
import { Button, ProgressBar } from "../../components";

type Props = { label: string; fraction: number; onCancel(): void };

export const TransferProgress = ({ onCancel, ...progress }: Props): ReactNode => (
  <>
    <ProgressBar {...progress} />
    <Button label="Cancel" onPress={onCancel} />
  </>
);

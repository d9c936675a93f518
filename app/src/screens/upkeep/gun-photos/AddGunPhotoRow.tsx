import type { Row } from "@cloverleaf/core/schema";
import { useState, type ReactNode } from "react";
import { LinkRow, PhotoCapture, ScreenModal, type PhotoFields } from "../../../components";
import { useCommit } from "../../../hooks";

export const AddGunPhotoRow = ({ gun }: { gun: Row<"guns"> }): ReactNode => {
  const commit = useCommit();
  const [isOpen, setIsOpen] = useState(false);

  const savePhoto = (fields: PhotoFields): void => {
    if (
      commit(`Add photo: ${gun.name}`, (transaction) =>
        transaction.insertRow("gunPhotos", { gunId: gun.id, ...fields }),
      )
    )
      setIsOpen(false);
  };

  return (
    <>
      <LinkRow label="Add photo" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ScreenModal label="Add photo" onClose={() => setIsOpen(false)}>
          <PhotoCapture onPhoto={savePhoto} />
        </ScreenModal>
      )}
    </>
  );
};

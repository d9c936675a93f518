import type { Row } from "@cloverleaf/core/schema";
import { useState, type ReactNode } from "react";
import { LinkRow, PhotoCapture, ScreenModal } from "../../../components";
import { useCommit, useSession } from "../../../hooks";
import type { JpegPhoto } from "../../../services/platform";

export const AddGunPhotoRow = ({ gun }: { gun: Row<"guns"> }): ReactNode => {
  const { media } = useSession();
  const commit = useCommit();
  const [isOpen, setIsOpen] = useState(false);

  const savePhoto = async ({ bytes, width, height }: JpegPhoto): Promise<void> => {
    const fileRef = await media.addImage(bytes);
    const fields = { gunId: gun.id, fileRef, widthPx: width, heightPx: height, takenAt: Date.now() };
    if (commit(`Add photo: ${gun.name}`, (transaction) => transaction.insertRow("gunPhotos", fields))) setIsOpen(false);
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

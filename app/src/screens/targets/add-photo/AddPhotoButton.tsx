import { useState, type ReactNode } from "react";
import { Button, PhotoCapture, ScreenModal, type PhotoFields } from "../../../components";
import { useAppNavigation, useCommit } from "../../../hooks";

type Props = { tripId: string };

/** Saves a photo to the trip at once, so that it can be measured later, and opens its analysis. */
export const AddPhotoButton = ({ tripId }: Props): ReactNode => {
  const navigation = useAppNavigation();
  const commit = useCommit();
  const [isOpen, setIsOpen] = useState(false);

  const savePhoto = (fields: PhotoFields): void => {
    const photo = commit("Add target photo", (transaction) =>
      transaction.insertRow("targetPhotos", { tripId, ...fields }),
    )?.result;
    if (!photo) return;
    setIsOpen(false);
    navigation.navigate("TargetAnalysis", { photoId: photo.id });
  };

  return (
    <>
      <Button label="Add photo" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ScreenModal label="Add photo" onClose={() => setIsOpen(false)}>
          <PhotoCapture hint="Hold the phone upright and square to the whole sheet" onPhoto={savePhoto} />
        </ScreenModal>
      )}
    </>
  );
};

import { useEffect, useMemo, useState } from "react";
import { useStore } from "zustand";
import { useSession } from "../../hooks";

/** Returns the URI of a logbook photo: undefined while it is downloaded, and null when it is not available. */
export const usePhotoUri = (fileRef: string | undefined): string | null | undefined => {
  const { media } = useSession();
  const localUri = useMemo(() => fileRef && media.findLocalImageUri(fileRef), [fileRef, media]);
  const [download, setDownload] = useState<{ fileRef: string; uri: string | null }>();
  const uri = localUri ?? (download?.fileRef === fileRef ? download?.uri : undefined);
  const fileVersion = useStore(media.status, (status) => (uri ? null : status.fileVersion));

  useEffect(() => {
    if (!fileRef || fileVersion === null) return;
    let isCurrent = true;
    void media.getImageUri(fileRef).then((downloadedUri) => isCurrent && setDownload({ fileRef, uri: downloadedUri }));
    return () => {
      isCurrent = false;
    };
  }, [fileRef, fileVersion, media]);

  return uri;
};

import { createFileName } from "../core/text/createFileName";
import { useServices } from "./useServices";

/** Returns `shareJpeg(uri, title)`, which opens the share sheet for the JPEG at `uri` in a file named after `title`. */
export function useShareJpeg() {
  const { sharing } = useServices();
  return (uri, title) => sharing.shareFile({ uri, fileName: createFileName(title, "jpg"), mimeType: "image/jpeg" });
}

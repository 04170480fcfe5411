import { servePreviewBuild } from '../../../dev/previewBuild';

/** Builds and serves the preview, unless PREVIEW_URL names one that is already running. */
export default async function setUpPreview() {
  if (process.env.PREVIEW_URL) {
    return undefined;
  }
  const preview = await servePreviewBuild();
  process.env.PREVIEW_URL = preview.url;
  return preview.close;
}

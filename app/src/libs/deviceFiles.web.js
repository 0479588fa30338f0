const DOWNLOAD_START_MS = 60_000;

export const readPicked = ({ file }) => file.arrayBuffer();

/** Hands a file to the browser as a download, which no pop-up blocker holds back. */
export async function openFile({ name, mediaType, bytes }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mediaType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
}

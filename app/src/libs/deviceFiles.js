import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export const readPicked = ({ uri }) => new File(uri).arrayBuffer();

/** Hands a file to the phone, which offers the apps that can show or keep it. */
export async function openFile({ name, mediaType, bytes }) {
  const copy = new File(Paths.cache, name.replace(/[^\p{L}\p{N}._-]+/gu, '-'));
  copy.create({ overwrite: true });
  copy.write(new Uint8Array(bytes));
  await shareAsync(copy.uri, { mimeType: mediaType, dialogTitle: name });
}

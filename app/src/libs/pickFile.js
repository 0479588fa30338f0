import { LIMITS } from '@work-permit/rules';
import { getDocumentAsync } from 'expo-document-picker';
import DeviceFault from './DeviceFault';
import { readPicked } from './deviceFiles';

export const MAX_FILE_SIZE = `${LIMITS.fileBytes / 2 ** 20} MB`;

/** Lets the user choose a file of one of these types. Resolves to { name, mediaType, bytes }, or to null. */
export default async function pickFile(mediaTypes) {
  const { canceled, assets } = await getDocumentAsync({ type: mediaTypes });
  if (canceled) return null;
  const [picked] = assets;
  if (picked.size > LIMITS.fileBytes) {
    throw new DeviceFault(
      'too_large',
      `${picked.name} is larger than ${MAX_FILE_SIZE}. Choose a smaller file.`,
    );
  }
  return {
    name: picked.name,
    mediaType: picked.mimeType || 'application/octet-stream',
    bytes: await readPicked(picked),
  };
}

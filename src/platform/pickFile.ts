import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { PickFile } from './pickFile.types';

// Any type can be picked: phones know no type for OFX, and banks label CSV in many ways.
export const pickFile: PickFile = async (maxBytes) => {
  const [asset] = (await getDocumentAsync()).assets ?? [];
  if (!asset) return null;
  const copy = new File(asset.uri);
  try {
    return { name: asset.name, bytes: copy.size > maxBytes ? null : await copy.bytes() };
  } finally {
    // The picker copied it into the cache, where a statement should not stay.
    copy.delete();
  }
};

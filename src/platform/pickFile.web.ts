import { getDocumentAsync } from 'expo-document-picker';
import type { PickFile } from './pickFile.types';

export const pickFile: PickFile = async (maxBytes) => {
  const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
  if (!asset?.file) return null;
  const { file, name, uri } = asset;
  URL.revokeObjectURL(uri);
  return { name, bytes: file.size > maxBytes ? null : new Uint8Array(await file.arrayBuffer()) };
};

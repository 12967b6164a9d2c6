import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { ExportFile } from './exportFile.types';

const exportFolder = (): Directory => new Directory(Paths.cache, 'export');

export const exportFile: ExportFile = {
  // The file outlives the sheet, since on Android the app that takes it reads it afterwards.
  async share(fileName, csv) {
    exportFile.remove();
    const file = new File(exportFolder(), fileName);
    file.create({ intermediates: true });
    file.write(csv);
    await shareAsync(file.uri, {
      mimeType: 'text/csv',
      UTI: 'public.comma-separated-values-text',
      dialogTitle: 'Save your data',
    });
  },

  remove() {
    const folder = exportFolder();
    if (folder.exists) folder.delete();
  },
};

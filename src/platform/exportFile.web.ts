import type { ExportFile } from './exportFile.types';

let lastUrl = '';

export const exportFile: ExportFile = {
  async share(fileName, csv) {
    exportFile.remove();
    lastUrl = URL.createObjectURL(new Blob([csv], { type: 'text/csv;charset=utf-8' }));
    Object.assign(document.createElement('a'), { href: lastUrl, download: fileName }).click();
  },

  remove: () => URL.revokeObjectURL(lastUrl),
};

import type { DocumentsPort } from '../../services/ports';

function chooseFile(): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
  });
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

export const browserDocuments: DocumentsPort = {
  async shareJson(fileName, text) {
    Object.assign(document.createElement('a'), {
      href: URL.createObjectURL(new Blob([text], { type: 'application/json' })),
      download: fileName,
    }).click();
  },

  async pickText(maxBytes) {
    const file = await chooseFile();
    if (!file) {
      return 'cancelled';
    }
    return file.size > maxBytes ? 'tooLarge' : { text: await file.text() };
  },
};

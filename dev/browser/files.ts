import type {Files} from '../../src/shared/services';

/** A download in place of the share sheet, and a file input as the picker. */
export const browserFiles: Files = {
  async share(fileName, parts) {
    const link = document.createElement('a');
    link.download = fileName;
    link.href = URL.createObjectURL(
      new Blob([...parts], {type: 'application/json'}),
    );
    link.click();
    URL.revokeObjectURL(link.href);
  },
  discardShared: async () => undefined,
  pick: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.hidden = true;
      input.onchange = input.oncancel = () => {
        const file = input.files?.[0];
        input.remove();
        resolve(
          file
            ? {
                name: file.name,
                sizeBytes: file.size,
                readText: () => file.text(),
              }
            : null,
        );
      };
      document.body.append(input);
      input.click();
    }),
};

import type {PickFile} from './transferContracts';

export const pickFile: PickFile = () =>
  new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? {name: file.name, bytes: file.size, read: () => file.text()} : null);
    };
    input.oncancel = () => resolve(null);
    input.click();
  });

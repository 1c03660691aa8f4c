import {CachesDirectoryPath, writeFile} from 'react-native-fs';
import Share, {type ShareOptions} from 'react-native-share';
import type {ShareFile, ShareOutcome, ShareText} from './transferContracts';

const openShareSheet = async (options: ShareOptions): Promise<ShareOutcome> =>
  (await Share.open({...options, failOnCancel: false})).success ? 'shared' : 'cancelled';

export const shareText: ShareText = ({title, text}) =>
  openShareSheet({title, subject: title, message: text});

export const shareFile: ShareFile = async ({name, mimeType, text}) => {
  // The cache is the one private folder that the library's Android file provider exposes. The file
  // stays there, since the receiving app may read it after the sheet has closed.
  const path = `${CachesDirectoryPath}/${name}`;
  await writeFile(path, text, 'utf8');
  return openShareSheet({url: `file://${path}`, type: mimeType, subject: name});
};

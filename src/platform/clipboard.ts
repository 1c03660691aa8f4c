import Clipboard from '@react-native-clipboard/clipboard';
import type {ReadClipboard, WriteClipboard} from './transferContracts';

export const readClipboard: ReadClipboard = () => Clipboard.getString();

export const writeClipboard: WriteClipboard = async text => Clipboard.setString(text);

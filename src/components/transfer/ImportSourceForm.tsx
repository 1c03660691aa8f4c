import {StyleSheet, View} from 'react-native';
import {Refusal} from '../../domain/errors';
import {refuseOversize} from '../../domain/lists/readList';
import type {ImportTarget} from '../../domain/lists/rows';
import type {ListSource} from '../../hooks/useImport';
import {readClipboard} from '../../platform/clipboard';
import {pickFile} from '../../platform/filePicker';
import {attempt} from '../../stores/toast';
import {space} from '../../theme';
import AppText from '../AppText';
import Button from '../Button';
import Notice from '../Notice';
import ScrollPage from '../ScrollPage';
import Segmented from '../Segmented';
import TextField from '../TextField';

const TARGETS = [
  {value: 'deck', label: 'New deck'},
  {value: 'collection', label: 'Collection'},
] as const;

/** A phone's text box stalls on more than this, so a longer paste goes straight to the preview. */
const LONGEST_SHOWN_PASTE = 20_000;

interface Props {
  target: ImportTarget;
  text: string;
  failure: string | undefined;
  onChangeTarget: (target: ImportTarget) => void;
  onChangeText: (text: string) => void;
  onRead: (source: ListSource) => void;
}

const ImportSourceForm = ({target, text, failure, onChangeTarget, onChangeText, onRead}: Props) => {
  const isEmpty = text.trim() === '';

  const handlePaste = async (): Promise<void> => {
    const pasted = await readClipboard();
    if (pasted.trim() === '') {
      throw new Refusal('The clipboard holds no text. Copy a list first.');
    }
    const whole = isEmpty ? pasted : `${text.trimEnd()}\n${pasted}`;
    if (whole.length > LONGEST_SHOWN_PASTE) {
      onRead({read: () => whole});
    } else {
      onChangeText(whole);
    }
  };

  const handlePickFile = async (): Promise<void> => {
    const file = await pickFile();
    if (file) {
      const read = (): Promise<string> => {
        refuseOversize(file.bytes ?? 0);
        return file.read();
      };
      onRead({read, fileName: file.name});
    }
  };

  return (
    <ScrollPage>
      <Segmented label="Import into" options={TARGETS} value={target} onChange={onChangeTarget} />
      <View style={styles.buttons}>
        <Button
          label="Paste"
          icon="content-paste"
          kind="outline"
          style={styles.grow}
          onPress={() => attempt(handlePaste)}
        />
        <Button
          label="Choose file"
          icon="file-outline"
          kind="outline"
          style={styles.grow}
          onPress={() => attempt(handlePickFile)}
        />
      </View>
      {failure !== undefined && <Notice tone="danger" text={failure} />}
      <TextField
        label="Card list"
        placeholder={
          'Paste or type a list, such as:\n\n4 Lightning Bolt\n2 Opt (XLN) 65\n\nSideboard\n3 Negate'
        }
        value={text}
        onChangeText={onChangeText}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        style={styles.box}
      />
      <Button label="Preview" disabled={isEmpty} onPress={() => onRead({read: () => text})} />
      <AppText variant="secondary">
        Takes Arena, MTGO and plain text lists, and CSV files from other apps. Nothing is saved
        until you confirm.
      </AppText>
    </ScrollPage>
  );
};

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: space.s},
  grow: {flexGrow: 1},
  box: {height: 200, textAlignVertical: 'top'},
});

export default ImportSourceForm;

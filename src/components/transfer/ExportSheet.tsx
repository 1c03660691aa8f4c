import {useState, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {ExportSource} from '../../database/transfer/exportLists';
import {listAsFile, writeList, type ExportFormat} from '../../domain/lists/writeList';
import {countOf} from '../../domain/wording';
import {useExportList} from '../../hooks/useExportList';
import {writeClipboard} from '../../platform/clipboard';
import {shareFile} from '../../platform/sharing';
import {attempt, showToast} from '../../stores/toast';
import AppText from '../AppText';
import Button from '../Button';
import Notice from '../Notice';
import Segmented from '../Segmented';
import Sheet from '../Sheet';
import {useSheet} from '../useSheet';

const FORMATS = [
  {value: 'text', label: 'Text'},
  {value: 'arena', label: 'Arena'},
  {value: 'csv', label: 'CSV'},
] as const;

const PURPOSES: Record<ExportSource['kind'], Record<ExportFormat, string>> = {
  deck: {
    text: 'One card a line, for friends, shops and deck sites.',
    arena: 'Copy it, then press Import on the Decks page of Arena.',
    csv: 'For spreadsheets and other apps. It imports back here exactly.',
  },
  collection: {
    text: 'One card a line, with foils but without conditions or tags.',
    arena: "Arena's layout, without foils, conditions or tags.",
    csv: 'With conditions and tags, for a backup, spreadsheets and other apps.',
  },
};

interface Props {
  source: ExportSource;
  onClosed: () => void;
  /** Above the formats. */
  children?: ReactNode;
}

const ExportSheet = ({source, onClosed, children}: Props) => {
  const sheet = useSheet();
  const [format, setFormat] = useState<ExportFormat>(source.kind === 'deck' ? 'text' : 'csv');
  const [isSending, setIsSending] = useState(false);
  const {data: list, error, isFetching} = useExportList(source);
  const rows = list?.rows ?? [];
  const copies = rows.reduce((sum, row) => sum + row.quantity, 0);
  const unknown = rows.reduce((sum, row) => sum + (row.name === null ? row.quantity : 0), 0);
  const isReady = copies > 0 && !isFetching;

  const handleCopy = async (): Promise<void> => {
    await writeClipboard(writeList(list!, format));
    sheet.close(() => showToast({message: `Copied ${countOf(copies, 'card')}`}));
  };

  const handleShare = async (): Promise<void> => {
    setIsSending(true);
    await attempt(async () => {
      if ((await shareFile(listAsFile(list!, format))) !== 'cancelled') {
        sheet.close();
      }
    });
    setIsSending(false);
  };

  return (
    <Sheet
      control={sheet}
      title={`Export ${source.kind}`}
      onClosed={onClosed}
      footer={
        <>
          <Button
            label="Copy"
            icon="content-copy"
            kind="outline"
            disabled={!isReady}
            style={styles.grow}
            onPress={() => attempt(handleCopy)}
          />
          <Button
            label="Share file"
            icon="share-variant"
            disabled={!isReady}
            busy={isSending}
            style={styles.grow}
            onPress={handleShare}
          />
        </>
      }>
      {children}
      <Segmented label="Export format" options={FORMATS} value={format} onChange={setFormat} />
      <AppText variant="secondary" style={styles.purpose}>
        {PURPOSES[source.kind][format]}
      </AppText>
      {error && <Notice tone="danger" text={error.message} />}
      {list && copies === 0 && <Notice text="There are no cards to export." />}
      {unknown > 0 && format !== 'csv' && (
        <Notice
          tone="warning"
          text={`This card database has no name for ${countOf(unknown, 'card')}. Choose CSV to keep them all.`}
        />
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  grow: {flexGrow: 1},
  // Room for two lines, so that the sheet does not jump between formats.
  purpose: {minHeight: 40},
});

export default ExportSheet;

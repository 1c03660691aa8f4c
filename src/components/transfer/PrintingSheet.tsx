import PrintingPicker from '../card/PrintingPicker';
import Sheet from '../Sheet';
import {useSheet} from '../useSheet';

interface Props {
  cardId: string;
  onPick: (cardId: string) => void;
  onClosed: () => void;
}

const PrintingSheet = ({cardId, onPick, onClosed}: Props) => {
  const sheet = useSheet();
  return (
    <Sheet control={sheet} title="Choose the printing" size="list" onClosed={onClosed}>
      <PrintingPicker
        cardId={cardId}
        onPick={picked => {
          onPick(picked);
          sheet.close();
        }}
      />
    </Sheet>
  );
};

export default PrintingSheet;

import {useState} from 'react';
import {quantityOf} from '../../domain/lists/cells';
import AppText from '../AppText';
import Button from '../Button';
import Dialog from '../Dialog';
import TextField from '../TextField';

interface Props {
  /** The line, in words. */
  label: string;
  initial: string;
  /** The most copies that still fit. */
  room: number;
  onSave: (quantity: number) => void;
  onClosed: () => void;
}

const QuantityDialog = ({label, initial, room, onSave, onClosed}: Props) => {
  const [typed, setTyped] = useState(initial);
  const [isOpen, setIsOpen] = useState(true);
  const quantity = quantityOf(typed.trim()) ?? 0;
  const fits = quantity >= 1 && quantity <= room;
  const rule =
    room === 0
      ? 'No more copies fit, so skip this line.'
      : `Give a whole number from 1 to ${room}.`;

  const handleSave = (): void => {
    if (fits) {
      onSave(quantity);
      setIsOpen(false);
    }
  };

  return (
    <Dialog
      visible={isOpen}
      title="Change the quantity"
      onCancel={() => setIsOpen(false)}
      onHidden={onClosed}
      actions={
        <>
          <Button label="Cancel" kind="neutral" onPress={() => setIsOpen(false)} />
          <Button label="Save" disabled={!fits} onPress={handleSave} />
        </>
      }>
      <AppText variant="secondary">{label}</AppText>
      <TextField
        label="Quantity"
        value={typed}
        inputMode="numeric"
        autoFocus
        selectTextOnFocus
        error={fits ? null : rule}
        onChangeText={setTyped}
        onSubmitEditing={handleSave}
      />
    </Dialog>
  );
};

export default QuantityDialog;

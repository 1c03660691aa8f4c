import {useRef, useState, type ReactNode} from 'react';
import type {z} from 'zod';
import {messageOf} from '../domain/errors';
import {problemWith} from '../domain/records';
import Button from './Button';
import Dialog from './Dialog';
import TextField from './TextField';

interface Props {
  title: string;
  confirmLabel: string;
  initialName?: string;
  schema: z.ZodType<string>;
  /** A rejection is shown under the field, and the dialog stays. */
  onSave: (name: string) => Promise<unknown>;
  /** The dialog opens when it mounts. Unmount it here, once it has faded. Null if cancelled. */
  onClosed: (savedName: string | null) => void;
  /** More fields, under the name. */
  children?: ReactNode;
}

/** The form that names or renames something. */
const NameDialog = ({
  title,
  confirmLabel,
  initialName = '',
  schema,
  onSave,
  onClosed,
  children,
}: Props) => {
  const [name, setName] = useState(initialName);
  const [stage, setStage] = useState<'open' | 'saving' | 'closing'>('open');
  const [failure, setFailure] = useState<string | null>(null);
  const saved = useRef<string | null>(null);
  const problem = problemWith(schema, name);
  const canSave = problem === null && stage === 'open';

  const handleSave = async (): Promise<void> => {
    if (!canSave) {
      return;
    }
    setStage('saving');
    try {
      await onSave(name.trim());
      saved.current = name.trim();
      setStage('closing');
    } catch (error) {
      setFailure(messageOf(error));
      setStage('open');
    }
  };
  const handleCancel = (): void => setStage('closing');

  return (
    <Dialog
      visible={stage !== 'closing'}
      title={title}
      holdsInput={name !== initialName}
      onCancel={handleCancel}
      onHidden={() => onClosed(saved.current)}
      actions={
        <>
          <Button label="Cancel" kind="neutral" onPress={handleCancel} />
          <Button label={confirmLabel} disabled={!canSave} onPress={handleSave} />
        </>
      }>
      <TextField
        label="Name"
        value={name}
        autoFocus={initialName === ''}
        returnKeyType="done"
        error={failure ?? (name === '' ? null : problem)}
        onChangeText={text => {
          setName(text);
          setFailure(null);
        }}
        onSubmitEditing={handleSave}
      />
      {children}
    </Dialog>
  );
};

export default NameDialog;

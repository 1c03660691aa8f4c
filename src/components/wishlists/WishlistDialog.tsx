import {wishlistNameSchema} from '../../domain/records';
import NameDialog from '../NameDialog';

interface Props {
  /** Left out for a new wishlist. */
  name?: string;
  onSave: (name: string) => Promise<unknown>;
  onClosed: (savedName: string | null) => void;
}

const WishlistDialog = ({name, ...callbacks}: Props) => (
  <NameDialog
    title={name ? 'Rename wishlist' : 'New wishlist'}
    confirmLabel={name ? 'Save' : 'Create'}
    initialName={name}
    schema={wishlistNameSchema}
    {...callbacks}
  />
);

export default WishlistDialog;

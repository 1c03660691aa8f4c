import type {ReactNode} from 'react';
import type {Filter} from '../../domain/search/query';

interface Props {
  filters: readonly Filter[];
  onApply: (filters: Filter[]) => void;
  onClosed: () => void;
  useCount?: (filters: Filter[]) => number | undefined;
}

const FiltersSheet = (_: Props): ReactNode => null;

export default FiltersSheet;

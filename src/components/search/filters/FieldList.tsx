import type {BottomSheetScrollViewMethods} from '@gorhom/bottom-sheet';
import {useRef, useState} from 'react';
import type {Draft, FilterField} from '../../../domain/filterDraft';
import SheetScroll from '../../SheetScroll';
import FieldSection from './FieldSection';

interface Props {
  fields: readonly FilterField[];
  drafts: readonly Draft[];
  onChange: (drafts: Draft[]) => void;
}

/** The fields of the Filters sheet, one open at a time so that the sheet stays short and quick. */
const FieldList = ({fields, drafts, onChange}: Props) => {
  // With filters in force, their sentences matter more than the first field's controls.
  const [open, setOpen] = useState(drafts.length === 0 ? fields[0] : undefined);
  const scroller = useRef<BottomSheetScrollViewMethods>(null);
  const justOpened = useRef<FilterField | null>(null);

  return (
    <SheetScroll ref={scroller}>
      {fields.map(field => (
        <FieldSection
          key={field}
          field={field}
          drafts={drafts.filter(draft => draft.field === field)}
          isOpen={field === open}
          onToggle={() => {
            justOpened.current = field === open ? null : field;
            setOpen(justOpened.current ?? undefined);
          }}
          onChange={own => onChange([...drafts.filter(draft => draft.field !== field), ...own])}
          onLayout={({nativeEvent: {layout}}) => {
            if (justOpened.current === field) {
              justOpened.current = null;
              scroller.current?.scrollTo({y: layout.y});
            }
          }}
        />
      ))}
    </SheetScroll>
  );
};

export default FieldList;

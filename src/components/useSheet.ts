import type {BottomSheetModal} from '@gorhom/bottom-sheet';
import {useState, type RefObject} from 'react';

export interface SheetControl {
  readonly modal: RefObject<BottomSheetModal | null>;
  readonly afterClose: RefObject<(() => void) | null>;
  /** Navigating or opening another sheet belongs in `then`, which runs once this one is gone. */
  close(then?: () => void): void;
}

export const useSheet = (): SheetControl =>
  useState((): SheetControl => {
    const control: SheetControl = {
      modal: {current: null},
      afterClose: {current: null},
      close: then => {
        control.afterClose.current = then ?? null;
        control.modal.current?.dismiss();
      },
    };
    return control;
  })[0];

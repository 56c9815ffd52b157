import type { ReactElement } from 'react';
import type { SheetProps } from './ModalSheet';

/** Shows photos full screen. */
export function PhotoViewer(
  _props: SheetProps & { fileIds: string[]; initialIndex: number },
): ReactElement | null {
  return null;
}

import { useIsFocused } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { Dialog } from './Dialog';

/** Steps aside while Add Card covers its screen, and then comes back as it was. */
export function ScreenDialog(props: ComponentProps<typeof Dialog>): ReactNode {
  return useIsFocused() && <Dialog {...props} />;
}

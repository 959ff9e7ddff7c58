import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  use,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import { Platform } from 'react-native';

/** iOS cannot show a modal while another is still fading out, and React Native does not try again. */
const FADES_OUT_MS = 450;

type Waiting = { id: string }[];

const Queue = createContext<[Waiting, Dispatch<SetStateAction<Waiting>>]>([[], () => {}]);

/** The dialogs inside it open one at a time, in the order in which they were mounted. */
export function DialogQueue({ children }: { children: ReactNode }): ReactNode {
  return <Queue value={useState<Waiting>([])}>{children}</Queue>;
}

export function useDialogTurn(): boolean {
  const [waiting, setWaiting] = use(Queue);
  const id = useId();
  useLayoutEffect(() => {
    const place = { id };
    setWaiting((others) => [...others, place]);
    const leave = (): void => setWaiting((all) => all.filter((it) => it !== place));
    return Platform.OS === 'ios' ? () => void setTimeout(leave, FADES_OUT_MS) : leave;
  }, [id, setWaiting]);
  return waiting[0]?.id === id;
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';

/** A choice kept on this device: undefined while it is read, then the choice or `initial`. */
export function usePreference<Choice extends string>(
  name: string,
  initial: Choice,
): [Choice | undefined, (choice: Choice) => void] {
  const key = `preference/${name}`;
  const [choice, setChoice] = useState<Choice>();
  useEffect(() => {
    AsyncStorage.getItem(key).then(
      (kept) => setChoice((kept as Choice | null) ?? initial),
      () => setChoice(initial),
    );
  }, [key, initial]);
  const choose = (chosen: Choice): void => {
    setChoice(chosen);
    void AsyncStorage.setItem(key, chosen);
  };
  return [choice, choose];
}

import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

/** A screen stays mounted under others, so it asks again when the member comes back to it. */
export function useRefetchOnReturn(refetch: () => unknown): void {
  const seen = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (seen.current) refetch();
      seen.current = true;
    }, [refetch]),
  );
}

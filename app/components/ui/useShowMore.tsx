import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';

const STEP = 20;

/** How many of a list's `total` items to show, and the button that shows more. */
export function useShowMore(first: number, total: number): [count: number, button: ReactNode] {
  const { t } = useTranslation();
  const [count, setCount] = useState(first);
  const button = count < total && (
    <Button
      kind="outline"
      small
      label={t('detail.showMore')}
      onPress={() => setCount(count + STEP)}
    />
  );
  return [count, button];
}

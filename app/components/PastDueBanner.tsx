import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { allItems } from '../store/api';
import { useMembershipsInfiniteQuery } from '../store/billingApi';
import { Notice } from './Notice';

/** Under the title of every tab. */
export function PastDueBanner(): ReactNode {
  const { t } = useTranslation();
  const { data } = useMembershipsInfiniteQuery({ status: 'past_due' });
  return allItems(data).length > 0 && <Notice danger title={t('status.past_due')} />;
}

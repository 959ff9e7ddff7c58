import type { Business } from '@gym-finder/core/contract/service';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServiceQuery } from '../../store/accountApi';
import { SPACE } from '../../utils/look';
import { AppText } from '../ui/AppText';
import { OutsideLink } from '../ui/OutsideLink';

const SELLER_FACTS = ['name', 'representative', 'number', 'mailOrderNumber', 'address'] as const;

const labelled = (label: string, value: string | null): string[] =>
  value ? [`${label}: ${value}`] : [];

const sellerLines = (t: TFunction, { seller }: Business): string[] =>
  SELLER_FACTS.flatMap((fact) => labelled(t(`seller.${fact}`), seller[fact]));

/** What `SellerDetails` shows, as lines of plain text. Empty if the operator has set nothing. */
export function useSellerText(): string {
  const { t } = useTranslation();
  const { data: business } = useServiceQuery();
  if (!business) return '';
  const { support, termsUrl, privacyUrl } = business;
  return [
    ...sellerLines(t, business),
    ...labelled(t('seller.support'), [support.phone, support.email].filter(Boolean).join(', ')),
    ...labelled(t('seller.terms'), termsUrl),
    ...labelled(t('seller.privacy'), privacyUrl),
  ].join('\n');
}

/** Who sells, how to reach them, and their terms and privacy notice: whichever are set. */
export function SellerDetails(): ReactNode {
  const { t } = useTranslation();
  const { data: business } = useServiceQuery();
  if (!useSellerText() || !business) return null;
  const { support, termsUrl, privacyUrl } = business;
  const { phone, email } = support;
  return (
    <View testID="seller" style={styles.details}>
      <View style={styles.links}>
        {termsUrl && <OutsideLink label={t('seller.terms')} url={termsUrl} />}
        {privacyUrl && <OutsideLink label={t('seller.privacy')} url={privacyUrl} />}
      </View>
      <AppText variant="caption" tone="muted" selectable>
        {sellerLines(t, business).join('\n')}
      </AppText>
      {(phone || email) && (
        <View style={styles.links}>
          <AppText variant="caption" tone="muted">
            {t('seller.support')}
          </AppText>
          {phone && <OutsideLink label={phone} url={`tel:${phone.replace(/[^\d+]/g, '')}`} />}
          {email && <OutsideLink label={email} url={`mailto:${email}`} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { marginTop: SPACE.sm },
  links: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.lg },
});

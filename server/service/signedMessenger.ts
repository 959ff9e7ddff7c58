import type { Language } from '@gym-finder/core/contract/common';
import type { Business } from '@gym-finder/core/contract/service';
import type { Message, Messenger } from '../ports';

export interface MemberMessenger {
  /** Throws if the message was not handed over. */
  send(message: Message & { language: Language }): Promise<void>;
}

function signatureOf({ seller, support }: Business, language: Language): string {
  const contacts = [support.phone, support.email].filter(Boolean).join(', ');
  const lines = [
    { en: 'Seller', ko: '상호', value: seller.name },
    { en: 'Representative', ko: '대표', value: seller.representative },
    { en: 'Business registration number', ko: '사업자등록번호', value: seller.number },
    { en: 'Mail-order registration', ko: '통신판매업 신고번호', value: seller.mailOrderNumber },
    { en: 'Address', ko: '주소', value: seller.address },
    { en: 'Support', ko: '고객센터', value: contacts },
  ]
    .filter(({ value }) => value)
    .map((line) => `${line[language]}: ${line.value}`);
  return lines.length === 0 ? '' : `\n\n${lines.join('\n')}`;
}

/** Ends every e-mail with the seller and support, and has its replies go to support. */
export function signedMessenger(messenger: Messenger, business: Business): MemberMessenger {
  const signatures = { en: signatureOf(business, 'en'), ko: signatureOf(business, 'ko') };
  const replyTo = business.support.email ?? undefined;
  return {
    send: ({ language, ...message }) =>
      messenger.send(
        message.channel === 'email'
          ? { ...message, text: message.text + signatures[language], replyTo }
          : message,
      ),
  };
}

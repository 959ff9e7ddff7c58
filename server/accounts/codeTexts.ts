import type { Language } from '@gym-finder/core/contract/common';
import type { CodePurpose } from '../db/schema/accounts';
import type { Message } from '../ports';

export const CODE_MINUTES = 10;

const CODES: Record<CodePurpose, { kind: string } & Record<Language, string>> = {
  verify: { kind: 'verification', en: 'verification', ko: '본인 확인' },
  reset: { kind: 'password_reset', en: 'password reset', ko: '비밀번호 재설정' },
  confirm_email: { kind: 'email_confirmation', en: 'e-mail confirmation', ko: '이메일 확인' },
  change_email: { kind: 'email_change', en: 'e-mail change', ko: '이메일 변경' },
  change_phone: { kind: 'phone_change', en: 'phone number change', ko: '휴대폰 번호 변경' },
};

const TEXTS = {
  en: (name: string, code: string) => ({
    sms: {
      text: `[Gym Finder] Your ${name} code is ${code}. It is good for ${CODE_MINUTES} minutes.`,
    },
    email: {
      subject: `Your ${name} code`,
      text:
        `Your ${name} code is ${code}. Enter it in the app within ${CODE_MINUTES} minutes.\n\n` +
        'If you did not ask for it, ignore this e-mail. Nothing changes without the code.',
    },
  }),
  ko: (name: string, code: string) => ({
    sms: {
      text: `[짐파인더] ${name} 인증번호는 ${code}입니다. ${CODE_MINUTES}분 안에 입력해 주세요.`,
    },
    email: {
      subject: `${name} 인증번호`,
      text:
        `${name} 인증번호는 ${code}입니다. ${CODE_MINUTES}분 안에 앱에 입력해 주세요.\n\n` +
        '요청하신 적이 없다면 이 메일을 무시해 주세요. 인증번호 없이는 아무것도 바뀌지 않습니다.',
    },
  }),
};

/** Says nothing about the member, since a mistyped address or number reaches a stranger. */
export function codeText(
  purpose: CodePurpose,
  channel: Message['channel'],
  language: Language,
  code: string,
): Pick<Message, 'kind' | 'subject' | 'text'> {
  const { kind, [language]: name } = CODES[purpose];
  return { kind, ...TEXTS[language](name, code)[channel] };
}

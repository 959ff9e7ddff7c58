import type { Language } from '@gym-finder/core/contract/common';
import { CODE_MINUTES } from './oneTimeCodes';

export function verificationText(language: Language, code: string): string {
  return language === 'ko'
    ? `[Gym Finder] 본인 확인 인증번호는 ${code}입니다. ${CODE_MINUTES}분 안에 입력해 주세요.`
    : `[Gym Finder] Your verification code is ${code}. It is good for ${CODE_MINUTES} minutes.`;
}

export function resetEmail(language: Language, code: string): { subject: string; text: string } {
  if (language === 'ko') {
    return {
      subject: '비밀번호 재설정 인증번호',
      text:
        `비밀번호 재설정 인증번호는 ${code}입니다. ${CODE_MINUTES}분 안에 앱에 입력해 주세요.\n\n` +
        '요청하신 적이 없다면 이 메일을 무시해 주세요. 비밀번호는 바뀌지 않습니다.',
    };
  }
  return {
    subject: 'Your password reset code',
    text:
      `Your password reset code is ${code}. Enter it in the app within ${CODE_MINUTES} minutes.\n\n` +
      'If you did not ask for it, ignore this e-mail. Your password stays as it is.',
  };
}

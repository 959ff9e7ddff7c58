import { useEffect } from 'react';
import { useLanguage } from '../../context/LanguageContext';
import { useMeQuery, useSetLanguageMutation } from '../../store/accountApi';
import { useOnline } from '../../store/hooks/state';

/** Keeps the profile fresh, and the language of the member's e-mails the same as the app's. */
export function MemberSync(): null {
  const { language } = useLanguage();
  const online = useOnline();
  const { data } = useMeQuery();
  const [tellServer] = useSetLanguageMutation();
  const mailed = data?.profile.language;
  useEffect(() => {
    if (online && mailed && mailed !== language) void tellServer(language);
  }, [online, mailed, language, tellServer]);
  return null;
}

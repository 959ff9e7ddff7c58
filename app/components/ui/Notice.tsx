import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/AppearanceContext';
import { useWording } from '../../store/hooks/useWording';
import { isUnconfirmed } from '../../utils/failure';
import { RADIUS, SPACE } from '../../utils/look';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useAnnouncement } from './useAnnouncement';

interface Props {
  title: string;
  text?: string;
  icon?: IconName;
  danger?: boolean;
  /** What the member can do about it. */
  children?: ReactNode;
}

/** Something the member should read before going on. Screen readers announce it. */
export function Notice({ title, text, icon, danger, children }: Props): ReactNode {
  const palette = usePalette();
  useAnnouncement(title, text);
  const tone = danger ? 'danger' : 'text';
  return (
    <View
      role={danger ? 'alert' : 'status'}
      aria-live={danger ? 'assertive' : 'polite'}
      style={[styles.notice, { borderColor: palette[tone] }]}
    >
      <View style={styles.message}>
        <Icon
          name={icon ?? (danger ? 'alert-circle' : 'information-circle')}
          size={22}
          tone={tone}
        />
        <View style={styles.words}>
          <AppText variant="strong" tone={tone}>
            {title}
          </AppText>
          {text ? <AppText variant="caption">{text}</AppText> : null}
        </View>
      </View>
      {children}
    </View>
  );
}

/** A mutation's error in the member's language, or nothing if there is none. */
export function FailureNotice({
  error,
  children,
}: {
  error: unknown;
  children?: ReactNode;
}): ReactNode {
  const { failure } = useWording();
  return error ? (
    <Notice danger={!isUnconfirmed(error)} title={failure(error)}>
      {children}
    </Notice>
  ) : null;
}

const styles = StyleSheet.create({
  notice: { borderWidth: 1.5, borderRadius: RADIUS.row, padding: SPACE.md, gap: SPACE.md },
  message: { flexDirection: 'row', gap: SPACE.sm },
  words: { flex: 1, gap: 2 },
});

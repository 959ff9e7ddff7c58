import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Inverted, usePalette } from '../../context/AppearanceContext';
import { RADIUS, SPACE } from '../../utils/look';
import { AppText, type Tone } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  onPress(): void;
  /** `primary` is the filled pill, one to a screen; `link` is underlined text. */
  kind?: 'primary' | 'outline' | 'danger' | 'link';
  icon?: IconName;
  small?: boolean;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps): ReactNode {
  const { label, onPress, kind = 'primary', icon, small, busy, disabled, style } = props;
  const palette = usePalette();
  const filled = kind === 'primary' && !disabled;
  const tone: Tone = disabled ? 'muted' : kind === 'danger' ? 'danger' : 'text';
  const pill = {
    borderColor: disabled ? palette.grey : palette[tone],
    backgroundColor: disabled ? palette.grey : filled ? palette.text : undefined,
  };
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, kind !== 'link' && [styles.pill, pill, small && styles.small], style]}
    >
      <Inverted when={filled}>
        {busy && <ActivityIndicator aria-hidden color={filled ? palette.page : palette[tone]} />}
        {icon && !busy && <Icon name={icon} size={20} tone={tone} />}
        <AppText
          variant={small || kind === 'link' ? 'strong' : 'label'}
          tone={tone}
          centered
          style={kind === 'link' ? styles.link : styles.label}
        >
          {label}
        </AppText>
      </Inverted>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  size?: number;
}

export function IconButton({ icon, label, onPress, size }: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Icon name={icon} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  pill: {
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    paddingVertical: 13.5,
    paddingHorizontal: 20,
  },
  small: { paddingVertical: SPACE.sm, paddingHorizontal: SPACE.lg },
  label: { flexShrink: 1 },
  link: { flexShrink: 1, textDecorationLine: 'underline' },
});

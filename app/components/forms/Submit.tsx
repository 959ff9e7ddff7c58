import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../utils/look';
import { FailureNotice } from '../ui/Notice';
import { OnlineButton } from '../ui/OnlineButton';
import type { ServerForm } from './useServerForm';

interface Props {
  label: string;
  form: Pick<ServerForm, 'problem' | 'sending'> & { submit(): void };
}

export function Submit({ label, form }: Props): ReactNode {
  return (
    <>
      <FailureNotice error={form.problem} />
      <OnlineButton label={label} busy={form.sending} onPress={form.submit} style={styles.submit} />
    </>
  );
}

const styles = StyleSheet.create({ submit: { marginTop: SPACE.sm } });

import type { ReactNode, Ref } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PaletteContext, usePagePalette } from '../../context/AppearanceContext';
import { RADIUS, SCRIM, SPACE } from '../../utils/look';
import { AppText } from './AppText';
import { DialogQueue, useDialogTurn } from './DialogQueue';

interface Props {
  title: string;
  children?: ReactNode;
  /** Buttons, which stay in view while the rest scrolls. One of them must close the dialog. */
  actions: ReactNode;
  /** Android's back button, and Escape in a browser. */
  onClose(): void;
  scrollRef?: Ref<ScrollView>;
}

/** Open for as long as it is mounted, once those before it have closed: iOS shows one at a time. */
export function Dialog({ title, children, actions, onClose, scrollRef }: Props): ReactNode {
  const palette = usePagePalette();
  const { top, bottom } = useSafeAreaInsets();
  if (!useDialogTurn()) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      {/* A dialog inside this one opens over it, which iOS allows. */}
      <DialogQueue>
        <PaletteContext value={palette}>
          <View
            style={[styles.scrim, { paddingTop: top + SPACE.lg, paddingBottom: bottom + SPACE.lg }]}
          >
            <View
              style={[
                styles.dialog,
                { backgroundColor: palette.page, borderColor: palette.border },
              ]}
            >
              <ScrollView
                ref={scrollRef}
                tabIndex={0}
                keyboardShouldPersistTaps="handled"
                style={styles.scroller}
                contentContainerStyle={styles.content}
              >
                <AppText role="heading" variant="heading" centered>
                  {title}
                </AppText>
                {children}
              </ScrollView>
              <View style={styles.actions}>{actions}</View>
            </View>
          </View>
        </PaletteContext>
      </DialogQueue>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    backgroundColor: SCRIM,
  },
  dialog: {
    width: '100%',
    maxWidth: 420,
    flexShrink: 1,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
  },
  scroller: { flexGrow: 0, outlineWidth: 0 },
  content: { padding: SPACE.lg, paddingTop: 20, paddingBottom: SPACE.xs, gap: SPACE.md },
  actions: { padding: SPACE.lg, paddingTop: SPACE.md, gap: SPACE.sm },
});

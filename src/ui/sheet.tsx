import { useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';
import { Banner } from './banner';
import { IconButton } from './button';
import { Row } from './layout';
import { BarTitle, FittedScrollView } from './screen';
import { ToastHost } from './toast';
import { useWindowLayout } from './use-window-layout';

interface PanelProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A title, a Close button and scrolling content: the inside of a sheet or a side pane. */
export function Panel({ title, onClose, children }: PanelProps): ReactElement {
  return (
    <>
      <Row justify="space-between" style={styles.titleBar}>
        <BarTitle title={title} level={2} />
        <IconButton label="Close" icon="x" variant="secondary" onPress={onClose} />
      </Row>
      <FittedScrollView>
        <View style={styles.panel}>{children}</View>
      </FittedScrollView>
    </>
  );
}

export interface SheetProps extends PanelProps {
  isOpen: boolean;
  /** Makes the sheet ask before it closes. */
  hasUnsavedChanges?: boolean;
  /** Called on iOS once the sheet has left the screen. */
  onDismiss?: () => void;
}

/** A bottom sheet on a phone, and a centered dialog on a wide window. */
export function Sheet({
  title,
  isOpen,
  hasUnsavedChanges,
  onClose,
  onDismiss,
  children,
}: SheetProps): ReactElement {
  const { isWide } = useWindowLayout();
  const isMotionReduced = useReducedMotion();
  const [isAskingToDiscard, setIsAskingToDiscard] = useState(false);

  function closeSheet(): void {
    setIsAskingToDiscard(false);
    onClose();
  }

  const requestClose = hasUnsavedChanges ? (): void => setIsAskingToDiscard(true) : closeSheet;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      visible={isOpen}
      animationType={isMotionReduced ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={requestClose}
      onDismiss={onDismiss}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.overlay, isWide && styles.centeredOverlay]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={requestClose}
          style={styles.backdrop}
        />
        <View onAccessibilityEscape={requestClose} style={[styles.sheet, isWide && styles.dialog]}>
          <Panel title={title} onClose={requestClose}>
            {hasUnsavedChanges && isAskingToDiscard && (
              <Banner
                tone="warning"
                title="Leave without saving?"
                action={{ label: 'Discard changes', onPress: closeSheet }}
              />
            )}
            {children}
          </Panel>
        </View>
      </KeyboardAvoidingView>
      {isOpen && <ToastHost />}
    </Modal>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  titleBar: { padding: theme.space.lg, paddingBottom: theme.space.md },
  panel: {
    gap: theme.space.md,
    paddingHorizontal: theme.space.lg,
    paddingBottom: runtime.insets.bottom + theme.space.lg,
  },
  overlay: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingTop: runtime.insets.top + theme.space.xl,
  },
  centeredOverlay: { justifyContent: 'center' },
  backdrop: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: theme.colors.scrim,
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 520,
    overflow: 'hidden',
    borderTopLeftRadius: theme.radius.card,
    borderTopRightRadius: theme.radius.card,
    backgroundColor: theme.colors.sheet,
  },
  dialog: {
    marginBottom: theme.space.xl,
    borderBottomLeftRadius: theme.radius.card,
    borderBottomRightRadius: theme.radius.card,
  },
}));

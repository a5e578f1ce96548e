import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { makeStyles, radius, shadow, space, useIsDesk } from './theme';

export interface PanelProps {
  title: string;
  onClose: () => void;
  /** Holds a dialog at the top, for content whose height changes while one types. */
  anchored?: boolean;
  children: ReactNode;
}

/** A modal panel: centred at a desk, and along the bottom edge of a narrow window. */
export function Dialog({ title, onClose, anchored, children }: PanelProps) {
  const styles = useStyles();
  const isDesk = useIsDesk();
  return (
    <Modal transparent visible aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior={Platform.OS === 'web' ? undefined : 'padding'}
        style={[styles.scrim, isDesk && styles.centred, isDesk && anchored && styles.anchored]}
      >
        <View style={[styles.panel, isDesk && styles.floating, !isDesk && anchored && styles.tall]}>
          <ScrollView keyboardShouldPersistTaps="handled">{children}</ScrollView>
        </View>
        {/* After the panel, so that a browser's focus starts inside the dialog. */}
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scrim: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    backgroundColor: colors.scrim,
  },
  centred: { justifyContent: 'center' },
  anchored: { justifyContent: 'flex-start', paddingTop: space.xxl * 2 },
  panel: {
    zIndex: 1,
    width: '100%',
    maxWidth: 560,
    maxHeight: '90%',
    overflow: 'hidden',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadow.raised,
  },
  floating: { maxWidth: 520, borderRadius: radius.sheet },
  tall: { height: '90%' },
}));

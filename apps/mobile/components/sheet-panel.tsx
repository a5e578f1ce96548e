import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Dialog, type PanelProps } from './dialog';
import { makeStyles, radius, space, useIsDesk } from './theme';

const TALL = ['90%'];

/** A draggable bottom sheet on a phone, and a dialog on a wide tablet. */
export function SheetPanel(props: PanelProps) {
  const { onClose, anchored, children } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  if (useIsDesk()) return <Dialog {...props} />;
  return (
    // A native modal, unlike the library's portal, keeps the caller's React context.
    <Modal
      transparent
      visible
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.scrim}>
        <Pressable accessible={false} onPress={onClose} style={StyleSheet.absoluteFill} />
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View style={styles.fill}>
            <BottomSheet
              accessible={false}
              enablePanDownToClose
              enableDynamicSizing={!anchored}
              snapPoints={anchored ? TALL : undefined}
              topInset={insets.top + space.md}
              onClose={onClose}
              backgroundStyle={styles.background}
              handleIndicatorStyle={styles.handle}
            >
              <BottomSheetScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={{ paddingBottom: insets.bottom }}
              >
                {children}
              </BottomSheetScrollView>
            </BottomSheet>
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  fill: { flex: 1, pointerEvents: 'box-none' },
  background: { borderRadius: radius.sheet, backgroundColor: colors.surface },
  handle: { width: 40, backgroundColor: colors.hairline },
}));

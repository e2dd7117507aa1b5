import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors, sizes, space } from '@/styles/theme';
import { Card } from './Card';

export interface DialogProps {
  visible: boolean;
  title: string;
  /** Called for Back and Escape. A tap outside does nothing, so no typing is lost. */
  onClose: () => void;
  children?: ReactNode;
}

export function Dialog({
  visible,
  title,
  onClose,
  children,
}: DialogProps): ReactElement | null {
  // Or it would cover a screen that was opened from it, such as a bug report.
  const isInFront = useIsFocused();
  if (!visible || !isInFront) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <SafeAreaView style={styles.fill}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.centre}
          >
            <Card title={title} style={styles.card}>
              {children}
            </Card>
          </ScrollView>
        </SafeAreaView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.between,
  },
  card: { width: '100%', maxWidth: sizes.dialog },
});

import {
  type ReactElement,
  type ReactNode,
  useId,
  useLayoutEffect,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from '@/hooks/useStore';
import {
  coveringStore,
  uncoveredSecrets,
} from '@/services/feedback/lastScreen';

/** Shows as a black box in the picture that a report takes of the screen. */
export function HiddenFromScreenshots({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const id = useId();
  const isCovered = useStore(coveringStore);
  useLayoutEffect(() => {
    if (isCovered) return;
    uncoveredSecrets.add(id);
    return () => void uncoveredSecrets.delete(id);
  }, [id, isCovered]);

  return (
    <View collapsable={false} style={isCovered && styles.cover}>
      <View collapsable={false} style={isCovered && styles.unseen}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { backgroundColor: 'black' },
  unseen: { opacity: 0 },
});

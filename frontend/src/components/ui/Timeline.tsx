import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space, tints, type Tone } from '@/styles/theme';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

export interface TimelineStep {
  key: string;
  title: string;
  /** Who and when. */
  caption?: string;
  /** A reason or a comment. */
  note?: string;
  icon: IconName;
  tone: Tone;
}

export function Timeline({
  steps,
}: {
  steps: readonly TimelineStep[];
}): ReactElement {
  return (
    <View role="list">
      {steps.map(({ key, title, caption, note, icon, tone }, index) => {
        const hasNext = index < steps.length - 1;
        return (
          <View key={key} role="listitem" style={styles.step}>
            <View style={styles.rail}>
              <IconTile icon={icon} tint={tints[tone]} size={32} />
              {hasNext && <View style={styles.line} />}
            </View>
            <View style={[styles.words, hasNext && styles.spaced]}>
              <Text bold>{title}</Text>
              {caption ? <Text variant="caption">{caption}</Text> : null}
              {note ? <Text>{note}</Text> : null}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  words: { flex: 1, paddingTop: space.xs },
  spaced: { paddingBottom: space.between },
});

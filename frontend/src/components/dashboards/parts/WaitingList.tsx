import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { colors, radius, space, tints, type Tone } from '@/styles/theme';
import { Explanation } from './Panel';

export interface Waiting {
  title: string;
  explanation: string;
  icon: IconName;
  tone: Tone;
  count: number;
  since: string | null;
  onPress: () => void;
}

function WaitingRow({ waiting }: { waiting: Waiting }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { title, explanation, icon, tone, count, since, onPress } = waiting;
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <IconTile icon={icon} tint={tints[tone]} />
      <Stack grow style={styles.words}>
        <Text bold>{title}</Text>
        {since && (
          <Text variant="caption">
            {t('analytics.waiting.oldest', { age: format.age(since, now) })}
          </Text>
        )}
        <Explanation text={explanation} />
      </Stack>
      <Row style={styles.words}>
        <Text variant="title" color={tints[tone].ink}>
          {format.number(count)}
        </Text>
        <Icon name="chevron-right" color={colors.quiet} />
      </Row>
    </Touchable>
  );
}

/** Only what has something waiting takes a row, so that it stands out. */
export function WaitingList({ all }: { all: Waiting[] }): ReactElement {
  const clear = all.filter(({ count }) => count === 0);
  return (
    <>
      {all.map(
        (waiting) =>
          waiting.count > 0 && (
            <WaitingRow key={waiting.title} waiting={waiting} />
          ),
      )}

      {clear.length > 0 && (
        <Row wrap style={styles.clear}>
          {clear.map(({ title }) => (
            <Row key={title} gap="xs" style={styles.shrink}>
              <Icon name="check" size={16} color={tints.done.ink} />
              <Text
                variant="caption"
                color={tints.done.ink}
              >{`${title}: 0`}</Text>
            </Row>
          ))}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { gap: 0 },
  shrink: { flexShrink: 1 },
  clear: {
    columnGap: space.between,
    rowGap: space.xs,
    padding: space.md,
    borderRadius: radius.tile,
    backgroundColor: tints.done.fill,
  },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Topic } from '#rules/feedback';
import { colors, radius, space } from '@/styles/theme';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { TOPIC_ICONS } from './looks';

interface TopicGridProps {
  label: string;
  topics: readonly Topic[];
  value: Topic | undefined;
  onChange: (topic: Topic) => void;
}

export function TopicGrid({
  label,
  topics,
  value,
  onChange,
}: TopicGridProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row wrap align="stretch" role="radiogroup" aria-label={label}>
      {topics.map((topic) => {
        const isChosen = topic === value;
        const ink = isChosen ? colors.onAction : colors.heading;
        return (
          <Touchable
            key={topic}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(topic)}
            style={[styles.tile, isChosen && styles.chosen]}
          >
            <Icon name={TOPIC_ICONS[topic]} size={28} color={ink} />
            <Text variant="caption" bold center color={ink}>
              {t(`feedback.topic.${topic}.subject`)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.chip,
  },
  chosen: { borderColor: colors.action, backgroundColor: colors.action },
});

import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row, Stack } from '@/components/ui/Layout';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, sizes, space, tints } from '@/styles/theme';

const ExplainingContext = createContext(false);

/** A figure's one sentence. It shows while its panel's info button is on. */
export function Explanation({
  text,
  color = tints.moving.ink,
}: {
  text?: string;
  color?: string;
}): ReactElement | null {
  return use(ExplainingContext) && text ? (
    <Text variant="caption" color={color}>
      {text}
    </Text>
  ) : null;
}

interface PanelProps {
  title: string;
  subtitle?: string;
  explanation?: string;
  children: ReactNode;
}

/** A dashboard's card. Its info button explains every figure in it. */
export function Panel({
  title,
  subtitle,
  explanation,
  children,
}: PanelProps): ReactElement {
  const { t } = useTranslation();
  const [isExplaining, setIsExplaining] = useState(false);
  return (
    <Card role="region" aria-label={title} style={styles.card}>
      <Row align="flex-start">
        <Stack grow style={styles.words}>
          <SectionTitle title={title} />
          {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        </Stack>
        <Touchable
          aria-label={t('analytics.explain')}
          aria-expanded={isExplaining}
          onPress={() => setIsExplaining(!isExplaining)}
          style={styles.info}
        >
          <Icon
            name={isExplaining ? 'information' : 'information-outline'}
            color={isExplaining ? tints.moving.ink : colors.quiet}
          />
        </Touchable>
      </Row>
      <ExplainingContext value={isExplaining}>
        <Explanation text={explanation} />
        {children}
      </ExplainingContext>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Beside a taller panel, it grows to match.
  card: { flexGrow: 1 },
  words: { gap: 0 },
  info: {
    width: sizes.target,
    margin: -space.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

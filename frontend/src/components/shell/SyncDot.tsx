import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useConnection } from '@/hooks/useConnection';
import { useOutbox } from '@/hooks/useOutbox';
import { useSession } from '@/hooks/useSession';
import { radius, sizes, space, tints } from '@/styles/theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** A green dot when all is well; otherwise a sign and a count. Opens the outbox. */
export function SyncDot(): ReactElement | null {
  const { t } = useTranslation();
  const { user } = useSession();
  const { isOnline } = useConnection();
  const { waitingCount, refusedCount } = useOutbox();
  if (!user) return null;

  const label = [
    t(isOnline ? 'common.online' : 'common.offline'),
    waitingCount > 0 && t('outbox.waitingCount', { count: waitingCount }),
    refusedCount > 0 && t('outbox.refusedCount', { count: refusedCount }),
  ]
    .filter(Boolean)
    .join(', ');
  const count = refusedCount || waitingCount;
  const cloud = isOnline ? 'cloud-upload-outline' : 'cloud-off-outline';
  const tint = refusedCount > 0 ? tints.trouble : tints.waiting;

  return (
    <Touchable
      aria-label={label}
      onPress={() => router.navigate('/outbox')}
      style={styles.target}
    >
      {isOnline && count === 0 ? (
        <View style={styles.dot} />
      ) : (
        <View style={[styles.sign, { backgroundColor: tint.fill }]}>
          <Icon
            name={refusedCount > 0 ? 'alert' : cloud}
            size={18}
            color={tint.ink}
          />
          {count > 0 && (
            <Text variant="caption" bold color={tint.ink}>
              {count}
            </Text>
          )}
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: {
    width: 18,
    height: 18,
    borderWidth: 4,
    borderColor: tints.done.line,
    borderRadius: radius.pill,
    backgroundColor: tints.done.ink,
  },
  sign: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: space.sm,
    borderRadius: radius.pill,
  },
});

import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useConnection } from '@/hooks/useConnection';
import { usePhotoSource } from '@/hooks/usePhotoSource';
import { colors, space } from '@/styles/theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface ServerPhotoProps {
  path: string;
  label: string;
  /** The whole picture at its full resolution, in place of a crop that fills the box. */
  whole?: boolean;
}

/** Fills its parent. */
export function ServerPhoto(props: ServerPhotoProps): ReactElement {
  // One that failed is tried again when the signal returns.
  const { isOnline } = useConnection();
  const [failedWhile, setFailedWhile] = useState<{ isOnline: boolean }>();
  const [hasLoaded, setHasLoaded] = useState(false);
  const { t } = useTranslation();
  const { source, hasFailed } = usePhotoSource(props.path);
  if (failedWhile && failedWhile.isOnline !== isOnline)
    setFailedWhile(undefined);

  if (hasFailed || failedWhile)
    return (
      <View style={[styles.box, styles.missing]}>
        <Icon name="image-off-outline" color={colors.quiet} />
        <Text variant="caption" center>
          {t('review.photo.failed')}
        </Text>
      </View>
    );
  return (
    <View style={styles.box}>
      {!hasLoaded && <ActivityIndicator aria-hidden color={colors.action} />}
      {source && (
        <Image
          source={source}
          accessibilityLabel={props.label}
          cachePolicy="memory-disk"
          contentFit={props.whole ? 'contain' : 'cover'}
          allowDownscaling={!props.whole}
          onLoad={() => setHasLoaded(true)}
          onError={() => setFailedWhile({ isOnline })}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  missing: { padding: space.xs, backgroundColor: colors.chip },
});

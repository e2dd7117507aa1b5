import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PROOF_KINDS, type ProofKind } from '#rules/enums';
import { photoPath } from '@/services/api/photos';
import { colors, radius, space } from '@/styles/theme';
import type { Delivery } from '@/types/api';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { PhotoViewer } from './PhotoViewer';
import { ServerPhoto } from './ServerPhoto';

/** The fodder and the bill, side by side. A tap opens one for zooming. */
export function ProofPhotos({
  delivery,
}: {
  delivery: Delivery;
}): ReactElement {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<ProofKind>();
  const openedId = opened && delivery[`${opened}PhotoId`];
  return (
    <Row gap="md" align="flex-start">
      {PROOF_KINDS.map((kind) => {
        const photoId = delivery[`${kind}PhotoId`];
        const label = t(`review.photo.${kind}`);
        if (!photoId) return <View key={kind} style={styles.half} />;
        return (
          <Touchable
            key={photoId}
            aria-label={label}
            onPress={() => setOpened(kind)}
            style={styles.half}
          >
            <View style={styles.frame}>
              <ServerPhoto path={photoPath(photoId, 'preview')} label={label} />
            </View>
            <Row gap="xs">
              <Icon name="magnify-plus-outline" size={18} />
              <Text variant="caption">{label}</Text>
            </Row>
          </Touchable>
        );
      })}
      {openedId && (
        <PhotoViewer
          photoId={openedId}
          label={t(`review.photo.${opened}`)}
          onClose={() => setOpened(undefined)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1, gap: space.xs },
  frame: {
    aspectRatio: 4 / 3,
    overflow: 'hidden',
    borderRadius: radius.tile,
    backgroundColor: colors.chip,
  },
});

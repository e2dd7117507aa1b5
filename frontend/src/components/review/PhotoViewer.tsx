import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useZoom } from '@/hooks/useZoom';
import { photoPath } from '@/services/api/photos';
import { colors, space } from '@/styles/theme';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { ServerPhoto } from './ServerPhoto';

const STEP = 2;

interface PhotoViewerProps {
  photoId: string;
  label: string;
  onClose: () => void;
}

/** One photo on the whole screen. Mount it to open it. */
export function PhotoViewer({
  photoId,
  label,
  onClose,
}: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const { scale, x, y, ...zoom } = useZoom();
  const transform = [{ translateX: x }, { translateY: y }, { scale }];
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <View style={[styles.page, { paddingTop: top, paddingBottom: bottom }]}>
        <Row spread style={styles.bar}>
          <Text variant="section" role="heading">
            {label}
          </Text>
          <IconButton
            icon="close"
            label={t('common.close')}
            onPress={onClose}
          />
        </Row>
        <View testID="zoom-stage" style={styles.stage} {...zoom.handlers}>
          <View pointerEvents="none" style={[styles.fill, { transform }]}>
            <ServerPhoto
              whole
              path={photoPath(photoId, 'full')}
              label={label}
            />
          </View>
        </View>
        <Row gap="page" style={[styles.bar, styles.centre]}>
          <IconButton
            icon="magnify-minus-outline"
            label={t('review.photo.zoomOut')}
            disabled={!zoom.canZoomOut}
            onPress={() => zoom.zoomBy(1 / STEP)}
          />
          <IconButton
            filled
            icon="magnify-plus-outline"
            label={t('review.photo.zoomIn')}
            disabled={!zoom.canZoomIn}
            onPress={() => zoom.zoomBy(STEP)}
          />
        </Row>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { flex: 1, backgroundColor: colors.page },
  bar: { paddingHorizontal: space.page, paddingVertical: space.md },
  centre: { justifyContent: 'center' },
  stage: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: 'black',
    // Or a phone's browser takes the pinch for the page.
    ...({ touchAction: 'none' } as object),
  },
});

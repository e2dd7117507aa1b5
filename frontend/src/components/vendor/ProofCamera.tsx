import { CameraView } from 'expo-camera';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import type { ProofKind } from '#rules/enums';
import { useLocalAction } from '@/hooks/useApiAction';
import { useCameraAccess } from '@/hooks/useCameraAccess';
import { useStore } from '@/hooks/useStore';
import { capture } from '@/services/camera/capture';
import { queueProofPhoto } from '@/services/camera/proof';
import { buzz } from '@/services/haptics';
import { canLocate, locationAccessStore } from '@/services/location/access';
import type { Fix } from '@/services/location/fix';
import { colors, radius, space } from '@/styles/theme';
import type { Delivery } from '@/types/api';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/ErrorNotice';
import { IconButton } from '../ui/IconButton';
import { Row, Stack } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { screenStyles } from '../ui/Screen';
import { Text } from '../ui/Text';
import { CameraNotice } from './CameraNotice';
import { LocationNotice } from './LocationNotice';

interface ProofCameraProps {
  delivery: Delivery;
  kind: ProofKind;
  fix: Fix | undefined;
  onClose: () => void;
}

/** The only source of a proof photo: there is no way in from the gallery. */
export function ProofCamera({
  delivery,
  kind,
  fix,
  onClose,
}: ProofCameraProps): ReactElement {
  const { t } = useTranslation();
  const camera = useRef<CameraView>(null);
  const isAllowed = useCameraAccess() === 'granted';
  const hasLocation = canLocate(useStore(locationAccessStore));
  const [state, setState] = useState<'starting' | 'ready' | 'broken'>(
    'starting',
  );
  const title = t(`outbox.item.${kind}`);

  const shoot = useLocalAction(async (place: Fix) => {
    await queueProofPhoto(delivery, kind, await capture(camera), place);
    buzz('Success');
    onClose();
  });

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <SafeAreaProvider>
        <SafeAreaView style={styles.page}>
          <Stack grow style={[screenStyles.column, styles.content]}>
            <Row>
              <Stack grow gap="xs">
                <Text variant="title" role="heading" aria-level={1}>
                  {title}
                </Text>
                <Text>{t(`proof.photo.aim.${kind}`)}</Text>
              </Stack>
              <IconButton
                icon="close"
                label={t('common.close')}
                onPress={onClose}
              />
            </Row>
            <View style={styles.finder}>
              {isAllowed && state !== 'broken' && (
                <CameraView
                  ref={camera}
                  facing="back"
                  style={styles.fill}
                  onCameraReady={() =>
                    setState((was) => (was === 'broken' ? was : 'ready'))
                  }
                  onMountError={() => setState('broken')}
                />
              )}
            </View>
            {isAllowed ? <LocationNotice /> : <CameraNotice />}
            {isAllowed && hasLocation && !fix && (
              <Notice
                kind="warning"
                icon="crosshairs-question"
                title={t('proof.photo.waiting')}
                message={t('proof.photo.waitingHint')}
              />
            )}
            {state === 'broken' && (
              <Notice
                kind="trouble"
                message={t('proof.photo.broken')}
                action={{
                  label: t('common.tryAgain'),
                  onPress: () => setState('starting'),
                }}
              />
            )}
            <ErrorNotice error={shoot.error} />
            <Button
              icon="camera"
              label={t('proof.photo.shoot')}
              disabled={!isAllowed || state !== 'ready' || !fix}
              busy={shoot.isRunning}
              onPress={() => fix && void shoot.run(fix)}
            />
          </Stack>
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  content: { paddingVertical: space.between },
  finder: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.body,
  },
  fill: { flex: 1 },
});

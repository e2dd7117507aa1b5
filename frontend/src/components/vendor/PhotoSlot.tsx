import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ProofKind } from '#rules/enums';
import { useFilePreview } from '@/hooks/useFilePreview';
import { useUnconfirmed } from '@/hooks/useOutbox';
import { usePhotoSource } from '@/hooks/usePhotoSource';
import { photoPath } from '@/services/api/photos';
import { hasPhoto, type Job } from '@/services/vendorWork';
import { colors, radius, space, tints } from '@/styles/theme';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const ICONS = { fodder: 'barley', bill: 'receipt-text-outline' } as const;

interface PhotoSlotProps {
  job: Job;
  kind: ProofKind;
  onPress: () => void;
}

/** One of the two photos. A tap takes it, or takes it again. */
export function PhotoSlot({
  job,
  kind,
  onPress,
}: PhotoSlotProps): ReactElement {
  const { t } = useTranslation();
  const local = job.localPhotos[kind];
  const isTaken = hasPhoto(job, kind);
  const isUnsent = local !== undefined && local.state !== 'sent';

  // The phone's own copy stays on screen after it is sent, which saves
  // downloading it again on the signal that the next photo needs.
  const lastTaken = useUnconfirmed(0)
    .filter((entry) => entry.kind === 'photo')
    .filter((entry) => entry.deliveryId === job.id && entry.body.kind === kind)
    .filter(({ state }) => state !== 'refused')
    .at(-1);
  const preview = useFilePreview(lastTaken?.file);
  const [goneUri, setGoneUri] = useState<string>();
  const uri = preview === goneUri ? undefined : preview;
  const sentId = local?.photoId ?? job[`${kind}PhotoId`];
  const sent = usePhotoSource(
    sentId && !uri && !isUnsent ? photoPath(sentId, 'preview') : undefined,
  );
  const tint = isUnsent ? tints.waiting : tints.done;

  return (
    <Touchable onPress={() => onPress()} style={styles.slot}>
      <View style={[styles.frame, !isTaken && styles.blank]}>
        <Icon name={ICONS[kind]} size={44} />
        {isTaken && (
          <Image
            source={uri ? { uri } : sent.source}
            accessibilityLabel=""
            cachePolicy="memory"
            contentFit="cover"
            onError={() => setGoneUri(preview)}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <Text bold center>
        {t(`outbox.item.${kind}`)}
      </Text>
      {isTaken && (
        <Row gap="xs">
          <Icon
            name={isUnsent ? 'cloud-upload-outline' : 'check-circle'}
            size={16}
            color={tint.ink}
          />
          <Text variant="caption" bold color={tint.ink}>
            {t(isUnsent ? 'status.name.waiting' : 'proof.photo.sent')}
          </Text>
        </Row>
      )}
      <Row gap="xs">
        <Icon
          name={isTaken ? 'camera-retake-outline' : 'camera-outline'}
          size={18}
        />
        <Text bold color={colors.action}>
          {t(isTaken ? 'proof.photo.retake' : 'proof.photo.open')}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  slot: { flex: 1, alignItems: 'center', gap: space.xs },
  frame: {
    alignSelf: 'stretch',
    height: 120,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.chip,
  },
  blank: {
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.fieldBorder,
    backgroundColor: colors.field,
  },
});

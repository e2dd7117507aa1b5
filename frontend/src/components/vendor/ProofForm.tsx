import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, View } from 'react-native';
import { parseNumber } from '#rules/digits';
import { PROOF_KINDS, type ProofKind } from '#rules/enums';
import type { FieldProblem } from '#rules/errors';
import { LIMITS } from '#rules/limits';
import { measuredQuantityProblem } from '#rules/quantities';
import { useCodeCheck } from '@/hooks/useCodeCheck';
import { useConnection } from '@/hooks/useConnection';
import { useFormat } from '@/hooks/useFormat';
import type { JobDetail } from '@/hooks/useJob';
import { useLiveFix } from '@/hooks/useLiveFix';
import { askForCamera } from '@/services/camera/access';
import { buzz } from '@/services/haptics';
import {
  askForLocation,
  locationAccessStore,
} from '@/services/location/access';
import { deliveryOf } from '@/services/outbox/items';
import { hasPhoto } from '@/services/vendorWork';
import { CallButton } from '../deliveries/CallButton';
import { HiddenFromScreenshots } from '../feedback/HiddenFromScreenshots';
import { Button } from '../ui/Button';
import { CodeInput } from '../ui/CodeInput';
import { ErrorNotice } from '../ui/ErrorNotice';
import { Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { PhotoSlot } from './PhotoSlot';
import { ProofCamera } from './ProofCamera';
import { QuantityStep } from './QuantityStep';
import { Refusals } from './Refusals';
import { StepCard } from './StepCard';

interface ProofFormProps {
  job: JobDetail;
  quantity: string;
  onChangeQuantity: (typed: string) => void;
}

/** Photos, quantity and code. The button at the foot is always the next thing to do. */
export function ProofForm({
  job,
  quantity,
  onChangeQuantity,
}: ProofFormProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { isOnline } = useConnection();
  const scroll = useRef<ScrollView>(null);
  const quantityTop = useRef(0);
  const check = useCodeCheck();
  const [shooting, setShooting] = useState<ProofKind>();
  const [code, setCode] = useState('');
  const [hasTried, setHasTried] = useState(false);
  const missing = PROOF_KINDS.find((kind) => !hasPhoto(job, kind));
  // Begun before the camera opens, so that the fix is there when it does.
  const fix = useLiveFix(missing !== undefined || shooting !== undefined);

  const number = parseNumber(quantity);
  const unreadable: FieldProblem = quantity.trim()
    ? 'not_a_number'
    : 'required';
  const problem =
    number === null ? unreadable : measuredQuantityProblem(number, job.unit);
  const received = problem ? null : number;
  const isCodeShort = code.length < LIMITS.codeLength;
  const isWrong = check.error?.code === 'wrong_code';
  const attemptsLeft =
    check.error?.attemptsLeft ?? job.attemptsLeft ?? LIMITS.codeAttempts;

  async function openCamera(kind: ProofKind): Promise<void> {
    await askForCamera();
    setShooting(kind);
    if (locationAccessStore.get() === 'askable')
      await askForLocation('foreground');
  }

  async function finish(): Promise<void> {
    setHasTried(true);
    if (received === null)
      return scroll.current?.scrollTo({ y: quantityTop.current });
    if (isCodeShort) return scroll.current?.scrollToEnd();
    const result = await check.run({
      id: job.id,
      code,
      receivedQuantity: received,
    });
    buzz(result.ok ? 'Success' : 'Error');
    if (!result.ok && result.error?.code === 'wrong_code') setCode('');
    scroll.current?.scrollToEnd();
  }

  function codeError(): string | undefined {
    if (isWrong) return t('errors.api.wrong_code');
    return hasTried && isCodeShort ? t('proof.code.short') : undefined;
  }

  return (
    <Screen
      title={t('proof.step.deliver')}
      subtitle={format.name(job.shed)}
      scrollRef={scroll}
      footer={
        <>
          {!isWrong && <ErrorNotice error={check.error} />}
          {missing ? (
            <Button
              icon="camera-outline"
              label={t(`proof.photo.take.${missing}`)}
              onPress={() => void openCamera(missing)}
            />
          ) : (
            <Button
              icon="check-bold"
              label={t(
                check.isRunning && job.isWaiting
                  ? 'proof.sendingPhotos'
                  : 'proof.finish',
              )}
              busy={check.isRunning}
              onPress={() => void finish()}
            />
          )}
        </>
      }
    >
      <Refusals matches={(entry) => deliveryOf(entry) === job.id} />
      <StepCard number={1} title={t('proof.photo.title')} isDone={!missing}>
        <Row gap="md" align="flex-start">
          {PROOF_KINDS.map((kind) => (
            <PhotoSlot
              key={kind}
              job={job}
              kind={kind}
              onPress={() => void openCamera(kind)}
            />
          ))}
        </Row>
      </StepCard>
      <View
        onLayout={({ nativeEvent }) =>
          (quantityTop.current = nativeEvent.layout.y)
        }
      >
        <QuantityStep
          delivery={job}
          typed={quantity}
          received={received}
          problem={hasTried || quantity ? problem : undefined}
          onChange={onChangeQuantity}
        />
      </View>
      <StepCard number={3} title={t('proof.code.title')} isDone={false}>
        {!isOnline && (
          <Notice
            kind="warning"
            icon="cloud-off-outline"
            title={t('proof.code.offlineTitle')}
            message={t('proof.code.offline')}
          />
        )}
        <HiddenFromScreenshots>
          <CodeInput
            label={t('proof.code.label')}
            hint={t('proof.code.hint')}
            value={code}
            error={codeError()}
            onChange={(typed) => {
              setCode(typed);
              if (isWrong) setHasTried(false);
              check.reset();
            }}
          />
        </HiddenFromScreenshots>
        {attemptsLeft < LIMITS.codeAttempts && (
          <Notice
            kind="warning"
            message={t('proof.code.attemptsLeft', { count: attemptsLeft })}
          />
        )}
        {job.keepers?.map((keeper) => (
          <CallButton key={keeper.phone} {...keeper} />
        ))}
      </StepCard>
      {shooting && (
        <ProofCamera
          delivery={job}
          kind={shooting}
          fix={fix}
          onClose={() => setShooting(undefined)}
        />
      )}
    </Screen>
  );
}

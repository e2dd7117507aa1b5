import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Screenshot } from '@/hooks/useScreenshot';
import type { Mark, Point, Size } from '@/services/feedback/marks';
import { colors, space, tints } from '@/styles/theme';
import { Button } from '../ui/Button';
import { ChipGroup } from '../ui/ChipGroup';
import { Confirm } from '../ui/Confirm';
import { IconButton } from '../ui/IconButton';
import { Row, Stack } from '../ui/Layout';
import { Text } from '../ui/Text';
import { DrawingBoard } from './DrawingBoard';
import { SendError } from './SendError';

interface PictureEditorProps {
  uri: string;
  screenshot: Screenshot;
  onClose: () => void;
}

/** Saving makes a new picture with the marks in its pixels, and deletes the old. */
export function PictureEditor({
  uri,
  screenshot,
  onClose,
}: PictureEditorProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const board = useRef<View>(null);
  const [size, setSize] = useState<Size>();
  const [room, setRoom] = useState<Size>();
  const [tool, setTool] = useState<Mark['tool']>('pen');
  const [marks, setMarks] = useState<Mark[]>([]);
  const [isLeaving, setIsLeaving] = useState(false);

  useEffect(() => {
    Image.getSize(uri, (width, height) => setSize({ width, height }));
  }, [uri]);

  const extendLast = (point: Point): void =>
    setMarks((drawn) =>
      drawn.map((mark, index) =>
        index === drawn.length - 1
          ? { ...mark, points: [...mark.points, point] }
          : mark,
      ),
    );

  // Leaving by mistake would put the picture back with nothing hidden.
  const leave = (): void => (marks.length > 0 ? setIsLeaving(true) : onClose());

  async function save(): Promise<void> {
    const view = board.current;
    if (!view || !size || marks.length === 0) return onClose();
    const drawing = { uri, size, marks, view };
    if (await screenshot.replace((tools) => tools.burnMarks(drawing)))
      onClose();
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('feedback.picture.edit')}
      onRequestClose={leave}
    >
      <View
        style={[
          styles.page,
          { paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <Row style={styles.bar}>
          <IconButton icon="close" label={t('common.close')} onPress={leave} />
          <Stack grow>
            <Text variant="caption" bold center>
              {t(`feedback.editor.${tool}Hint`)}
            </Text>
          </Stack>
          <IconButton
            icon="undo"
            label={t('feedback.editor.undo')}
            disabled={marks.length === 0}
            onPress={() => setMarks(marks.slice(0, -1))}
          />
        </Row>
        <View
          onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
          style={styles.easel}
        >
          {size && room && (
            <DrawingBoard
              ref={board}
              uri={uri}
              size={size}
              marks={marks}
              scale={Math.min(
                room.width / size.width,
                room.height / size.height,
              )}
              onStart={(point) =>
                setMarks((drawn) => [...drawn, { tool, points: [point] }])
              }
              onMove={extendLast}
            />
          )}
        </View>
        <Stack gap="sm" style={styles.bar}>
          <SendError error={screenshot.error} />
          <Stack align="center">
            <ChipGroup
              hideLabel
              label={t('feedback.editor.tool')}
              value={tool}
              onChange={setTool}
              options={[
                { value: 'pen', icon: 'draw', label: t('feedback.editor.pen') },
                {
                  value: 'box',
                  icon: 'rectangle',
                  label: t('feedback.editor.box'),
                },
              ]}
            />
          </Stack>
          <Button
            icon="check"
            label={t('feedback.editor.save')}
            busy={screenshot.isBusy}
            onPress={() => void save()}
          />
        </Stack>
      </View>
      <Confirm
        danger
        visible={isLeaving}
        title={t('feedback.editor.leaveTitle')}
        message={t('feedback.editor.leaveMessage')}
        confirmLabel={t('outbox.discard')}
        onConfirm={onClose}
        onClose={() => setIsLeaving(false)}
      />
    </Modal>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  bar: { paddingHorizontal: space.md, paddingVertical: space.sm },
  easel: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: tints.closed.ink,
  },
});

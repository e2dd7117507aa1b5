import { type ReactElement, type Ref, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type GestureResponderEvent,
  Image,
  Platform,
  StyleSheet,
  View,
} from 'react-native';
import Svg, { Path } from 'react-native-svg';
import {
  boxOf,
  type Drawing,
  pathOf,
  PEN_COLOR,
  penWidthFor,
  type Point,
} from '@/services/feedback/marks';

interface DrawingBoardProps extends Drawing {
  ref: Ref<View>;
  /** Points on the screen for each pixel of the picture. */
  scale: number;
  onStart: (point: Point) => void;
  onMove: (point: Point) => void;
}

/** Or a browser would scroll and select under the thumb. */
const STILL: object = Platform.select({
  web: { touchAction: 'none', userSelect: 'none', cursor: 'crosshair' },
  default: {},
});

export function DrawingBoard({
  ref,
  uri,
  size,
  marks,
  scale,
  onStart,
  onMove,
}: DrawingBoardProps): ReactElement {
  const { t } = useTranslation();
  const corner = useRef<Point>({ x: 0, y: 0 });
  const shown = { width: size.width * scale, height: size.height * scale };

  // From the page's coordinates: the view's own jump once the thumb leaves it.
  const pointOf = ({ nativeEvent }: GestureResponderEvent): Point => ({
    x: (nativeEvent.pageX - corner.current.x) / scale,
    y: (nativeEvent.pageY - corner.current.y) / scale,
  });

  function start(touch: GestureResponderEvent): void {
    const { pageX, pageY, locationX, locationY } = touch.nativeEvent;
    corner.current = { x: pageX - locationX, y: pageY - locationY };
    onStart(pointOf(touch));
  }

  return (
    <View
      ref={ref}
      accessible
      collapsable={false}
      role="img"
      aria-label={t('feedback.editor.board')}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={start}
      onResponderMove={(touch) => onMove(pointOf(touch))}
      style={[shown, STILL]}
    >
      <View style={styles.layers}>
        <Image source={{ uri }} fadeDuration={0} style={shown} />
        <Svg
          {...shown}
          viewBox={`0 0 ${size.width} ${size.height}`}
          style={StyleSheet.absoluteFill}
        >
          {marks.map(
            (mark, index) =>
              mark.tool === 'pen' && (
                <Path
                  key={index}
                  d={pathOf(mark)}
                  fill="none"
                  stroke={PEN_COLOR}
                  strokeWidth={penWidthFor(size)}
                  strokeLinecap="round"
                  strokeLinejoin="round"
                />
              ),
          )}
        </Svg>
        {marks
          .filter(({ tool }) => tool === 'box')
          .map((mark) => boxOf(mark, size))
          .map(({ x, y, width, height }, index) => (
            <View
              key={index}
              style={[
                styles.box,
                { left: x * scale, top: y * scale },
                { width: width * scale, height: height * scale },
              ]}
            />
          ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layers: { flex: 1, overflow: 'hidden', pointerEvents: 'none' },
  box: { position: 'absolute', backgroundColor: 'black' },
});

import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Svg, {Polyline} from 'react-native-svg';
import simplify from 'simplify-js';
import type {ScreenPoint} from '../../../lib/drawing/transformCamera';
import {ROUTE_COLOR} from '../../../themes/dataColors';

/** A touch that moves less than this is a tap. */
const DRAG_THRESHOLD_PT = 12;
const STROKE_TOLERANCE_PT = 1;

interface DrawingCanvasProps {
  onTap: (point: ScreenPoint) => void;
  onStroke: (points: ScreenPoint[]) => void;
  onPan: (translation: ScreenPoint) => void;
  onPinch: (scale: number, focalPoint: ScreenPoint) => void;
  /** Called with true when two fingers start to move the map, and with false when they lift. */
  onTransformChange: (isTransforming: boolean) => void;
}

/** Covers the map and takes its touches, because the map's own drag events have no begin or end on iOS. */
export function DrawingCanvas({
  onTap,
  onStroke,
  onPan,
  onPinch,
  onTransformChange,
}: DrawingCanvasProps): ReactElement {
  const {t} = useTranslation('drawing');
  const strokeRef = useRef<ScreenPoint[]>([]);
  const isMultiTouchRef = useRef(false);
  const [visibleStroke, setVisibleStroke] = useState<ScreenPoint[]>([]);

  function clearStroke(): void {
    strokeRef.current = [];
    setVisibleStroke([]);
  }

  function startTransform(): void {
    clearStroke();
    onTransformChange(true);
  }

  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD_PT)
    .onTouchesDown(({numberOfTouches}) => {
      isMultiTouchRef.current = numberOfTouches > 1;
    })
    .onEnd(({x, y}, isSuccess) => {
      if (isSuccess && !isMultiTouchRef.current) {
        onTap({x, y});
      }
    });

  const draw = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(DRAG_THRESHOLD_PT)
    .onBegin(({x, y}) => {
      strokeRef.current = [{x, y}];
    })
    .onUpdate(({x, y}) => {
      // An empty stroke was cancelled by a second finger.
      if (strokeRef.current.length > 0) {
        strokeRef.current = [...strokeRef.current, {x, y}];
        setVisibleStroke(strokeRef.current);
      }
    })
    .onEnd((_, isSuccess) => {
      if (isSuccess && strokeRef.current.length > 1) {
        onStroke(simplify(strokeRef.current, STROKE_TOLERANCE_PT));
      }
    })
    .onFinalize(clearStroke);

  const pan = Gesture.Pan()
    .runOnJS(true)
    .minPointers(2)
    .averageTouches(true)
    .onStart(startTransform)
    .onChange(({changeX, changeY}) => onPan({x: changeX, y: changeY}))
    .onEnd(() => onTransformChange(false));

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onStart(startTransform)
    .onChange(({scaleChange, focalX, focalY}) =>
      onPinch(scaleChange, {x: focalX, y: focalY}),
    )
    .onEnd(() => onTransformChange(false));

  return (
    <GestureDetector
      gesture={Gesture.Race(tap, Gesture.Simultaneous(draw, pan, pinch))}>
      <View
        collapsable={false}
        aria-label={t('canvasLabel')}
        style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" pointerEvents="none">
          <Polyline
            points={visibleStroke.map(({x, y}) => `${x},${y}`).join(' ')}
            fill="none"
            stroke={ROUTE_COLOR}
            strokeWidth={5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    </GestureDetector>
  );
}

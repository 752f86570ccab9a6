import { Image } from 'expo-image';
import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const MAXIMUM_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

interface ZoomableImageProps {
  uri: string;
  label: string;
  width: number;
  height: number;
  onZoomChange: (isZoomed: boolean) => void;
}

/** Pinch or double-tap to zoom, then drag. */
export function ZoomableImage({ uri, label, width, height, onZoomChange }: ZoomableImageProps) {
  const [isZoomed, setIsZoomed] = useState(false);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  function translateImage(deltaX: number, deltaY: number) {
    const overflow = (scale.get() - 1) / 2;
    offsetX.set(clamp(offsetX.get() + deltaX, -width * overflow, width * overflow));
    offsetY.set(clamp(offsetY.get() + deltaY, -height * overflow, height * overflow));
  }

  function updateZoomState(newScale: number) {
    setIsZoomed(newScale > 1);
    onZoomChange(newScale > 1);
  }

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => {
      scale.set(clamp(scale.get() * scaleChange, 1, MAXIMUM_SCALE));
      translateImage(0, 0);
    })
    .onEnd(() => updateZoomState(scale.get()));
  const pan = Gesture.Pan()
    .runOnJS(true)
    .enabled(isZoomed)
    .onChange(({ changeX, changeY }) => translateImage(changeX, changeY));
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .onStart(() => {
      const newScale = isZoomed ? 1 : DOUBLE_TAP_SCALE;
      scale.set(withTiming(newScale));
      offsetX.set(withTiming(0));
      offsetY.set(withTiming(0));
      updateZoomState(newScale);
    });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={{ overflow: 'hidden' }}>
        <Animated.View style={zoomStyle}>
          <Image
            accessible
            accessibilityLabel={label}
            source={{ uri }}
            contentFit="contain"
            cachePolicy="memory"
            allowDownscaling={false}
            style={{ width, height }}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

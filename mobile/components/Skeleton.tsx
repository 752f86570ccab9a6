import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { size } from '@/constants/tokens';

import { ListCard } from './Card';
import { Column, Row } from './Layout';

const PULSE_DURATION_MS = 800;
/** Most local reads end sooner. Drawing rows for them would flash, and delay the content. */
const APPEARANCE_DELAY_MS = 150;

function SkeletonRow() {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View style={pulseStyle}>
      <Row gap="md" paddingVertical="md">
        <Column width={size.tile} height={size.tile} borderRadius="tile" backgroundColor="border" />
        <Column flex={1} gap="sm">
          <Column width="70%" height={14} borderRadius="bar" backgroundColor="border" />
          <Column width="45%" height={10} borderRadius="bar" backgroundColor="border" />
        </Column>
      </Row>
    </Animated.View>
  );
}

/** A card of pulsing rows that stands for content being loaded. */
export function Skeleton({ rowCount = 3 }: { rowCount?: number }) {
  const { t } = useTranslation();
  const [isShown, setIsShown] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsShown(true), APPEARANCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} aria-busy>
      {isShown && (
        <ListCard>
          {Array.from({ length: rowCount }, (_, index) => (
            <SkeletonRow key={index} />
          ))}
        </ListCard>
      )}
    </View>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size, space } from '@/constants/tokens';

import { BrandGradient, HEADER_OVERLAP } from './BrandGradient';
import { Column } from './Layout';
import { Mark } from './Mark';
import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

/** A screen under the mark, name and tagline. Its first child must be a Card. */
export function BrandScreen({ children }: { children?: ReactNode }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  // With large text the brand area is reduced, so that the card's first field stays on screen.
  const isLargeText = useIsLargeText();
  const brandPadding = isLargeText ? space.md : height * 0.06;
  return (
    <Column flex={1} backgroundColor="background">
      <KeyboardAwareScrollView
        keyboardShouldPersistTaps="handled"
        bounces={false}
        // Keeps the button that follows the focused field above the keyboard.
        bottomOffset={size.button * 2}
        contentContainerStyle={{ paddingBottom: insets.bottom + space.lg }}
      >
        <View style={{ paddingTop: insets.top + brandPadding, paddingBottom: brandPadding }}>
          <BrandGradient style={{ bottom: -HEADER_OVERLAP }} />
          <Column position="relative" alignItems="center" paddingHorizontal="xl" gap="xs">
            <Column marginVertical="sm">
              <Mark height={isLargeText ? 48 : 80} />
            </Column>
            <Text variant="brand" color="onBrand" role="heading">
              {t('common.appName')}
            </Text>
            {!isLargeText && (
              <Text color="onBrand" align="center">
                {t('common.tagline')}
              </Text>
            )}
          </Column>
        </View>
        <Column position="relative" gap="md" paddingHorizontal="lg">
          {children}
        </Column>
      </KeyboardAwareScrollView>
    </Column>
  );
}

import { DrawerActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '@/constants/tokens';

import { IconButton, type IconButtonProps } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface HeaderStepperProps {
  label: string;
  caption?: string;
  onLabelPress?: () => void;
  previousLabel: string;
  nextLabel: string;
  onPrevious: () => void;
  onNext: () => void;
  isPreviousDisabled?: boolean;
  isNextDisabled?: boolean;
}

export interface HeaderProps {
  title: string;
  subtitle?: string;
  leading?: 'back' | 'menu' | 'none';
  actions?: Omit<IconButtonProps, 'tone' | 'size'>[];
  stepper?: HeaderStepperProps;
}

// The header does not scroll, so its text must leave room for the content at any font scale.
const MAX_FONT_SCALE = 1.3;

function HeaderStepper({ label, caption, onLabelPress, ...props }: HeaderStepperProps) {
  const labels = (
    <>
      <Text variant="label" color="onBrand" align="center" maxScale={MAX_FONT_SCALE}>
        {label}
      </Text>
      {!!caption && (
        <Text variant="caption" color="onBrand" align="center" maxScale={MAX_FONT_SCALE}>
          {caption}
        </Text>
      )}
    </>
  );
  return (
    <Row gap="sm">
      <IconButton
        tone="header"
        icon="chevron-left"
        label={props.previousLabel}
        onPress={props.onPrevious}
        isDisabled={props.isPreviousDisabled}
      />
      <Column flex={1}>
        {onLabelPress ? <Touchable onPress={onLabelPress}>{labels}</Touchable> : labels}
      </Column>
      <IconButton
        tone="header"
        icon="chevron-right"
        label={props.nextLabel}
        onPress={props.onNext}
        isDisabled={props.isNextDisabled}
      />
    </Row>
  );
}

function LeadingButton({ isMenu }: { isMenu: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      tone="header"
      icon={isMenu ? 'menu' : 'arrow-left'}
      label={t(isMenu ? 'navigation.openMenu' : 'navigation.back')}
      onPress={() =>
        isMenu ? navigation.dispatch(DrawerActions.openDrawer()) : navigation.goBack()
      }
    />
  );
}

export function Header({ title, subtitle, leading = 'back', actions = [], stepper }: HeaderProps) {
  const insets = useSafeAreaInsets();
  return (
    <Column
      position="relative"
      gap="md"
      paddingTop={Math.max(insets.top, space.md) + space.sm}
      paddingBottom="lg"
      paddingHorizontal="lg"
    >
      <Row gap="md" minHeight="touchTarget">
        {leading !== 'none' && <LeadingButton isMenu={leading === 'menu'} />}
        <Column flex={1}>
          <Text
            variant="title"
            color="onBrand"
            role="heading"
            numberOfLines={2}
            maxScale={MAX_FONT_SCALE}
          >
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="caption" color="onBrand" numberOfLines={2} maxScale={MAX_FONT_SCALE}>
              {subtitle}
            </Text>
          )}
        </Column>
        {actions.map((action) => (
          <IconButton key={action.icon} tone="header" {...action} />
        ))}
      </Row>
      {stepper && <HeaderStepper {...stepper} />}
    </Column>
  );
}

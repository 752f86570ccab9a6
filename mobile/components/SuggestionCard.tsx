import type { ReactNode } from 'react';

import type { Tone } from '@/constants/themes';

import { Button } from './Button';
import { AnimatedCard } from './Card';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { TileRow } from './TileRow';

interface SuggestionCardProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  acceptLabel: string;
  declineLabel: string;
  onAccept: () => void;
  onDecline: () => void;
  children?: ReactNode;
}

/** A suggestion that the user accepts or declines. `children` go above the two buttons. */
export function SuggestionCard({ icon, tone, title, message, ...props }: SuggestionCardProps) {
  return (
    <AnimatedCard>
      <ListRow isCompact icon={icon} tone={tone} title={title} subtitle={message} />
      {props.children}
      <TileRow minTileWidth={130}>
        <Button variant="muted" label={props.declineLabel} onPress={props.onDecline} />
        <Button variant="tinted" label={props.acceptLabel} onPress={props.onAccept} />
      </TileRow>
    </AnimatedCard>
  );
}

import { format } from 'date-fns/format';
import { useState } from 'react';

import type { DevControls } from '../controls';
import { getDevTime } from '../state';
import { Chip, Section } from './PanelParts';

const STEP_MINUTES = {
  '−1 day': -1440,
  '−1 h': -60,
  '+15 min': 15,
  '+1 h': 60,
  '+8 h': 480,
  '+1 day': 1440,
};

export function ClockSection({ controls }: { controls: DevControls }) {
  const [time, setTime] = useState(getDevTime);

  async function setClock(newTime: Date) {
    setTime(newTime);
    await controls.setClock(newTime.getTime(), false);
    // The server follows, so that both agree on the day of an availability or an offer.
    await controls.server.setClockOffset(controls.getState().clockOffsetMs);
  }

  return (
    <Section title={`Clock: ${format(time, 'EEE yyyy-MM-dd HH:mm')}`}>
      {Object.entries(STEP_MINUTES).map(([label, minutes]) => (
        <Chip
          key={label}
          label={label}
          onPress={() => setClock(new Date(getDevTime().getTime() + minutes * 60_000))}
        />
      ))}
      <Chip label="Real time" onPress={() => setClock(new Date())} />
    </Section>
  );
}

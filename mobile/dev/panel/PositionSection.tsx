import { useEffect, useState } from 'react';

import { listSites } from '@/lib/db/siteRepository';
import { getSitePosition } from '@/lib/domain/distance';

import type { DevControls } from '../controls';
import { isBrowser, MONTREAL, useDevState, type DevState } from '../state';
import { Chip, Section } from './PanelParts';

interface PositionChoice {
  label: string;
  position: DevState['position'];
}

const MAX_SITE_COUNT = 8;
const FIXED_CHOICES: PositionChoice[] = [
  ...(isBrowser ? [] : [{ label: 'Device', position: null }]),
  { label: 'No fix', position: 'unavailable' },
  { label: 'Montréal', position: MONTREAL },
  { label: 'Québec', position: { lat: 46.81228, lng: -71.21454 } },
];

async function listSiteChoices({ runtime }: DevControls): Promise<PositionChoice[]> {
  const account = await runtime.session.getAccount();
  const sites = (await account?.database.read(listSites)) ?? [];
  return sites
    .map((site) => ({ label: `At ${site.name}`, position: getSitePosition(site) }))
    .filter(({ position }) => position !== null)
    .slice(0, MAX_SITE_COUNT);
}

export function PositionSection({ controls }: { controls: DevControls }) {
  const currentPosition = useDevState((state) => state.position);
  const [siteChoices, setSiteChoices] = useState<PositionChoice[]>([]);
  useEffect(() => {
    void listSiteChoices(controls).then(setSiteChoices);
  }, [controls]);

  return (
    <Section title="Position">
      {[...FIXED_CHOICES, ...siteChoices].map(({ label, position }, index) => (
        <Chip
          key={index}
          label={label}
          isSelected={JSON.stringify(position) === JSON.stringify(currentPosition)}
          onPress={() => controls.setPosition(position)}
        />
      ))}
    </Section>
  );
}

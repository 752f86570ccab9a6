import { useState } from 'react';
import { Linking } from 'react-native';

import { findProfile } from '@/lib/db/profileRepository';
import { toLocalDate } from '@/lib/domain/dates';

import type { DevControls } from '../controls';
import { DEMO_EMAIL } from '../devServerClient';
import { getDevTime } from '../state';
import { Chip, Section } from './PanelParts';

async function publishMatchingOffer(controls: DevControls): Promise<string> {
  const { runtime, server } = controls;
  const account = await runtime.session.getAccount();
  const profile = await account?.database.read(findProfile);
  const region = profile?.regions?.[0];
  if (!profile?.trade || !region) return 'an offer needs a profile with a trade and a region';
  const { recipientCount } = await server.publishOffer({
    externalId: runtime.services.createUuid(),
    trade: profile.trade,
    region,
    employer: 'Construction Boréal',
    startDate: toLocalDate(getDevTime()),
    description: 'School extension. Six weeks, day shift from 7:00.',
    contactInstructions: 'Call the site office before noon.',
    contactPhone: '514 555-0142',
    contactEmail: 'hiring@example.com',
  });
  await controls.emitPushMessages();
  return `offer published; available workers who match: ${recipientCount}`;
}

async function signInAsDemo(controls: DevControls): Promise<string> {
  await controls.signIn(DEMO_EMAIL);
  return `signed in as ${DEMO_EMAIL}`;
}

export function ServerSection({ controls }: { controls: DevControls }) {
  const [status, setStatus] = useState(controls.server.url);

  async function runAction(action: (controls: DevControls) => Promise<string>) {
    setStatus(await action(controls).catch(String));
  }

  return (
    <Section title={`Server: ${status}`}>
      <Chip label="Sign in as demo" onPress={() => runAction(signInAsDemo)} />
      <Chip label="Publish an offer" onPress={() => runAction(publishMatchingOffer)} />
      <Chip label="Deliver in-app alerts" onPress={controls.emitPushMessages} />
      <Chip label="Inbox" onPress={() => Linking.openURL(`${controls.server.url}/dev/inbox`)} />
    </Section>
  );
}

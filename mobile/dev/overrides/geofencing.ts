import type { Position } from '@/lib/api/generated';
import type { GeofenceEvent, GeofenceRegion, Geofencing } from '@/lib/services/types';

import { useDevState, type DevState } from '../state';
import { overridePermission } from './permission';

const METERS_PER_DEGREE = 111_195;

function isInsideRegion(position: Position, region: GeofenceRegion): boolean {
  const northDegrees = position.lat - region.lat;
  const eastDegrees = (position.lng - region.lng) * Math.cos((region.lat * Math.PI) / 180);
  return Math.hypot(northDegrees, eastDegrees) * METERS_PER_DEGREE <= region.radiusMeters;
}

export interface SimulatedGeofencing extends Geofencing {
  /** Resolves when the handler has finished with the events that the move causes. */
  setPosition(position: DevState['position']): Promise<void>;
}

/** Derives events from the dev position. Without one, the device's own geofencing is used. */
export function overrideGeofencing(geofencing: Geofencing): SimulatedGeofencing {
  const permission = overridePermission('backgroundLocation', geofencing.permission);
  const hasDevPosition = () => useDevState.getState().position !== null;
  let handleEvent: (event: GeofenceEvent) => Promise<void> = async () => undefined;

  function listRegionStates(position = useDevState.getState().position): GeofenceEvent[] {
    const { monitoredRegions } = useDevState.getState();
    if (position === null || position === 'unavailable') return [];
    return monitoredRegions.map((region) => ({
      type: isInsideRegion(position, region) ? 'enter' : 'exit',
      siteId: region.siteId,
    }));
  }

  async function deliverEvents(events: GeofenceEvent[]) {
    if ((await permission.getStatus()) !== 'granted') return;
    for (const event of events.filter(({ type }) => type === 'exit')) await handleEvent(event);
    for (const event of events.filter(({ type }) => type === 'enter')) await handleEvent(event);
  }

  return {
    permission,

    async setRegions(regions) {
      useDevState.setState({ monitoredRegions: regions });
      if (!hasDevPosition()) return geofencing.setRegions(regions);
      // A phone reports each region's current state, exits included, after registration returns.
      const initialEvents = listRegionStates();
      setTimeout(() => deliverEvents(initialEvents));
    },

    setEventHandler(handler) {
      handleEvent = handler;
      geofencing.setEventHandler(async (event) => {
        if (!hasDevPosition()) await handler(event);
      });
    },

    async setPosition(position) {
      const previousStates = listRegionStates();
      const events = listRegionStates(position).filter(
        ({ type }, index) => type !== previousStates[index]?.type,
      );
      // A phone with a fix is still next to a region when it reports the exit.
      const immediateExits = events.filter(
        ({ type }) => type === 'exit' && previousStates.length > 0,
      );
      await deliverEvents(immediateExits);
      useDevState.setState({ position });
      await deliverEvents(events.filter((event) => !immediateExits.includes(event)));
    },
  };
}

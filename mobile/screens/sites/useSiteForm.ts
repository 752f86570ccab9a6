import { zodResolver } from '@hookform/resolvers/zod';
import { type Control, useForm } from 'react-hook-form';

import { useFormat } from '@/hooks/useFormat';
import { usePreferences } from '@/hooks/usePreferences';
import { convertFromKm, convertToKm } from '@/lib/domain/distance';
import { toLocationValue } from '@/lib/domain/location';
import type { SiteRecord } from '@/lib/domain/records';
import { type SiteFormOutput, siteFormSchema, type SiteFormValues } from '@/lib/domain/siteForm';
import type { SiteInput } from '@/lib/operations/sites';

export type SiteControl = Control<SiteFormValues, unknown, SiteFormOutput>;

export function useSiteForm(siteId: string, site: SiteRecord | null) {
  const { formatDecimalInput } = useFormat();
  const { distanceUnit } = usePreferences();
  const odometerKm = site?.isOdometerKm ? site.oneWayKm : undefined;
  const initialDistance = formatDecimalInput(odometerKm && convertFromKm(odometerKm, distanceUnit));
  const { control, handleSubmit, getValues } = useForm({
    resolver: zodResolver(siteFormSchema),
    defaultValues: {
      name: site?.name ?? '',
      employer: site?.employer ?? '',
      sector: site?.sector ?? null,
      location: toLocationValue(site?.address, site?.lat, site?.lng, site?.positionPrecision),
      isDriven: site?.isDriven ?? true,
      odometerDistance: initialDistance,
      notes: site?.notes ?? '',
    },
  });

  function toSiteInput({ location, odometerDistance, ...fields }: SiteFormOutput): SiteInput {
    // An unchanged distance keeps its stored km, which a round trip through miles would alter.
    const isDistancePristine = getValues('odometerDistance') === initialDistance;
    return {
      ...fields,
      id: siteId,
      address: location.address,
      lat: location.pin?.lat,
      lng: location.pin?.lng,
      positionPrecision: location.pin?.precision,
      isOdometerKm: odometerDistance !== null,
      oneWayKm: isDistancePristine ? odometerKm : convertToKm(odometerDistance ?? 0, distanceUnit),
      archived: site?.archived ?? false,
    };
  }

  return { control, handleSubmit, toSiteInput };
}

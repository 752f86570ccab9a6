import { zodResolver } from '@hookform/resolvers/zod';
import { type Control, useForm } from 'react-hook-form';

import { useFormat } from '@/hooks/useFormat';
import type { Profile } from '@/lib/api/generated';
import { toLocationValue } from '@/lib/domain/location';
import {
  type ProfileFormOutput,
  profileFormSchema,
  type ProfileFormValues,
} from '@/lib/domain/profileForm';

/** The server stores +15145550142, which people read as 514 555-0142. */
function formatPhoneNumber(phone: string): string {
  return phone.replace(/^\+1(\d{3})(\d{3})(\d{4})$/, '$1 $2-$3');
}

export type ProfileControl = Control<ProfileFormValues, unknown, ProfileFormOutput>;

export function useProfileForm(profile: Partial<Profile> = {}) {
  const { formatMoneyInput } = useFormat();
  const { homeAddress, homeLat, homeLng, homePrecision } = profile;
  return useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: {
      name: profile.name ?? '',
      trade: profile.trade ?? '',
      certificateNo: profile.certificateNo ?? '',
      home: toLocationValue(homeAddress, homeLat, homeLng, homePrecision),
      regions: profile.regions ?? [],
      phone: formatPhoneNumber(profile.phone ?? ''),
      hourlyRate: formatMoneyInput(profile.hourlyRateCents || null),
    },
  });
}

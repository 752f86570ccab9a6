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
      phone: profile.phone ?? '',
      hourlyRate: formatMoneyInput(profile.hourlyRateCents || null),
    },
  });
}

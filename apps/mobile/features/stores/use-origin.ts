import { latitude, longitude, queryNumber } from '@latchway/shared/contracts/fields';
import { getKey } from '@latchway/shared/contracts/keys';
import type { Place } from '@latchway/shared/contracts/places';
import { getProperty } from '@latchway/shared/contracts/properties';
import { PRECISIONS } from '@latchway/shared/contracts/vocabulary';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { z } from 'zod';
import type { Pin } from '@/features/places/pin';
import { usePosition } from '@/features/places/use-position';
import { useCall } from '@/lib/api';
import { useSession } from '@/lib/session';
import { t } from '@/lib/text';

export interface Origin extends Pin {
  label: string;
  /** Set when the point is a property's, whose pin can be corrected. */
  propertyId?: string;
  address?: string;
}

const searched = z.object({
  lat: queryNumber(latitude),
  lng: queryNumber(longitude),
  precision: z.enum(PRECISIONS).catch('exact'),
  near: z.string().catch(''),
});

/** Kept in the route, so that it is still there after a look at the plans. */
const searchFrom = ({ lat, lng, precision }: Pin, near = ''): void =>
  router.setParams({ lat: lat.toFixed(6), lng: lng.toFixed(6), precision, near });

/** Where to look: a searched place, else the key's property, else where the device is. */
export function useOrigin() {
  const params = useLocalSearchParams<{
    keyId?: string;
    propertyId?: string;
    nearProperty?: string;
  }>();
  const isSignedIn = useSession((session) => Boolean(session.user));
  const keyId = isSignedIn ? params.keyId : undefined;
  const key = useCall(getKey, { id: keyId! }, { enabled: Boolean(keyId) });
  const propertyId = isSignedIn
    ? (key.data?.propertyId ?? params.propertyId ?? params.nearProperty)
    : undefined;
  const property = useCall(getProperty, { id: propertyId! }, { enabled: Boolean(propertyId) });
  const { locate, forget, isLocating, problem } = usePosition((pin) => searchFrom(pin));

  const findOrigin = (): Origin | undefined => {
    const { data: place } = searched.safeParse(params);
    if (place)
      return { ...place, address: place.near, label: place.near || t('stores:finder.you') };
    const { lat, lng, precision, name, address } = property.data ?? {};
    if (lat == null || lng == null) return undefined;
    return { lat, lng, precision: precision ?? 'exact', label: name!, address, propertyId };
  };
  const origin = findOrigin();
  const isLoading = key.isLoading || property.isLoading;
  const needsPosition = !origin && !isLoading;
  useEffect(() => {
    if (needsPosition) locate();
  }, [needsPosition, locate]);

  const choose = (place: Place) => {
    forget();
    searchFrom(place, place.label);
  };

  const chooseProperty = (nearProperty: string) => {
    forget();
    router.setParams({ nearProperty, lat: undefined, lng: undefined });
  };

  /** False when the finder was opened for one key or property. */
  const isBrowsing = !params.keyId && !params.propertyId;

  return {
    origin,
    keyId,
    isBrowsing,
    choose,
    chooseProperty,
    locate,
    isLoading: isLoading || isLocating,
    problem,
  };
}

import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {OptionalCoordinate} from '../map/types';

type TownsModule = typeof import('../map/towns');

/**
 * Returns a function that names a coordinate, such as "near Burgos". That function returns null
 * while the towns load, for an unset coordinate, and where no bundled town is near.
 */
export function usePlaceNamer(): (coordinate: OptionalCoordinate) => string | null {
  const {t} = useTranslation();
  const [towns, setTowns] = useState<TownsModule | null>(null);

  useEffect(() => {
    // A static import would evaluate the town data at start-up.
    import('../map/towns').then(setTowns);
  }, []);

  return useCallback(
    ({latitude, longitude}) => {
      const town =
        latitude === null || longitude === null
          ? null
          : towns?.findNearestTown({latitude, longitude});
      return town ? t('map.nearTown', {town: town.name}) : null;
    },
    [t, towns],
  );
}

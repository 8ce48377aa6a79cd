import { Barlow_400Regular } from '@expo-google-fonts/barlow/400Regular';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { Barlow_700Bold } from '@expo-google-fonts/barlow/700Bold';
import { BarlowSemiCondensed_600SemiBold } from '@expo-google-fonts/barlow-semi-condensed/600SemiBold';
import iconFont from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import { fontFamilies } from '@/constants/theme';
import { listVehicles } from '@/db/vehicleRepository';
import { useServices } from './useServices';
import { VEHICLES_QUERY_KEY } from './useVehicles';

const FONTS = {
  [fontFamilies.regular]: Barlow_400Regular,
  [fontFamilies.semiBold]: Barlow_600SemiBold,
  [fontFamilies.bold]: Barlow_700Bold,
  [fontFamilies.figure]: BarlowSemiCondensed_600SemiBold,
  // An icon would load this itself, but is blank and has no width until then.
  MaterialDesignIcons: iconFont,
};

/** Loads what the first screen needs. It fails only if the database cannot be used. */
export function useStartup(): UseQueryResult<true> {
  const { adapters, database, rideRecorder } = useServices();
  const queryClient = useQueryClient();

  return useQuery({
    queryKey: ['startup'],
    staleTime: 'static',
    async queryFn() {
      // The app is usable with system fonts or leftover temporary files.
      await Promise.allSettled([loadAsync(FONTS), adapters.files.deleteAllTemporaryFiles()]);
      // Also loads the settings, before it opens the database.
      await rideRecorder.restore();
      queryClient.setQueryData(VEHICLES_QUERY_KEY, await database.read(listVehicles));
      return true as const;
    },
  });
}

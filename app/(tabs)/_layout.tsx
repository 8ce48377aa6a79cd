import { router, usePathname } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { type ReactElement, useEffect, useState } from 'react';
import { TabBar } from '@/components/app/TabBar';
import { useVehicles } from '@/hooks/useVehicles';

export default function TabLayout(): ReactElement {
  const hasNoVehicle = useVehicles().data?.length === 0;
  const isOnRideTab = usePathname() === '/';
  const [isFirstLaunch] = useState(hasNoVehicle && isOnRideTab);

  useEffect(() => {
    if (isFirstLaunch) router.replace('/vehicles');
  }, [isFirstLaunch]);

  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />;
}

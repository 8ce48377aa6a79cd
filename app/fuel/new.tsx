import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { BackHeader } from '@/components/common/Header';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { FillUpForm } from '@/components/fuel/FillUpForm';
import { useNewFillUpData } from '@/hooks/useFuelEntries';

export default function NewFillUpScreen(): ReactElement {
  const { vehicleId } = useLocalSearchParams<{ vehicleId: string }>();
  return (
    <Screen>
      <BackHeader title="Add fill-up" />
      <QueryContent
        query={useNewFillUpData(vehicleId)}
        skeletonHeights={[78, 78, 100, 140, 78]}
        recordName="Vehicle"
      >
        {(formData) => <FillUpForm {...formData} />}
      </QueryContent>
    </Screen>
  );
}

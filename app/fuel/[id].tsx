import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { BackHeader } from '@/components/common/Header';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { FillUpForm } from '@/components/fuel/FillUpForm';
import { useEditedFillUpData } from '@/hooks/useFuelEntries';

export default function EditFillUpScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen>
      <BackHeader title="Edit fill-up" />
      <QueryContent
        query={useEditedFillUpData(id)}
        skeletonHeights={[78, 78, 100, 140, 78]}
        recordName="Fill-up"
      >
        {(formData) => <FillUpForm {...formData} />}
      </QueryContent>
    </Screen>
  );
}

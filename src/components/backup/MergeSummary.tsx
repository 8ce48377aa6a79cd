import type { ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Notice } from '@/components/common/Notice';
import { sumCounts } from '@/lib/backup/backupFormat';
import type { MergePlan } from '@/lib/backup/mergePlan';
import { CountTable } from './CountTable';

interface MergeSummaryProps {
  plan: MergePlan;
  /** The merge has been carried out. */
  isComplete?: boolean;
}

/** What a merge adds, skips and renames. */
export function MergeSummary({ plan, isComplete = false }: MergeSummaryProps): ReactElement {
  const verb = isComplete ? 'was' : 'will be';
  return (
    <>
      {plan.renames.map(({ backupName, newName }) => (
        <Notice
          key={newName}
          icon="rename-outline"
          title={`“${backupName}” ${verb} added as “${newName}”`}
          message="Another vehicle already has that name."
        />
      ))}
      <CountTable
        columns={[
          { title: isComplete ? 'Added' : 'New', counts: plan.newCounts },
          { title: 'Skipped', counts: plan.skippedCounts },
        ]}
      />
      {sumCounts(plan.skippedCounts) > 0 && (
        <AppText variant="secondary">Skipped items are already in Waywiser.</AppText>
      )}
      {plan.restoresSettings && (
        <Notice
          icon="cog-outline"
          tone="neutral"
          title={`Your settings ${isComplete ? 'were' : 'will be'} restored too`}
          message="Theme, units, map and riding options."
        />
      )}
    </>
  );
}

import type { ReactElement } from 'react';
import { Chip, ChipGroup } from '@/components/common/Chip';
import { Field } from '@/components/common/Field';
import { useSetting } from '@/hooks/useSettings';
import { listTaskSuggestions, type TaskSuggestion } from '@/lib/maintenance/taskSuggestions';
import type { MaintenanceTask, VehicleType } from '@/lib/models';

interface SuggestionChipsProps {
  vehicleType: VehicleType;
  existingTasks: readonly MaintenanceTask[];
  selectedName: string;
  onSelect(suggestion: TaskSuggestion): void;
}

export function SuggestionChips({
  vehicleType,
  existingTasks,
  selectedName,
  onSelect,
}: SuggestionChipsProps): ReactElement | null {
  const suggestions = listTaskSuggestions(vehicleType, useSetting('units'), existingTasks);
  if (suggestions.length === 0) return null;
  return (
    <Field label="Suggestions" hint="Typical intervals. Check them against your handbook.">
      <ChipGroup>
        {suggestions.map((suggestion) => (
          <Chip
            key={suggestion.name}
            label={suggestion.name}
            isSelected={suggestion.name === selectedName}
            onPress={() => onSelect(suggestion)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}

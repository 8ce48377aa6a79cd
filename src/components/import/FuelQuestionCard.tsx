import type { ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Chip, ChipGroup } from '@/components/common/Chip';
import { CANDIDATE_LABELS, type Conventions, type Question } from '@/lib/fuelCsv/conventions';

interface FuelQuestionCardProps {
  question: Question;
  answers: Partial<Conventions>;
  onAnswer(answer: Partial<Conventions>): void;
}

/** Asks what the file leaves open. Nothing is preselected, so no guess passes unseen. */
export function FuelQuestionCard({
  question: { key, prompt, candidates },
  answers,
  onAnswer,
}: FuelQuestionCardProps): ReactElement {
  return (
    <Card>
      <AppText variant="bodyStrong">{prompt}</AppText>
      <ChipGroup>
        {candidates.map((candidate) => (
          <Chip
            key={candidate}
            label={CANDIDATE_LABELS[candidate]}
            isSelected={answers[key] === candidate}
            onPress={() => onAnswer({ [key]: candidate })}
          />
        ))}
      </ChipGroup>
    </Card>
  );
}

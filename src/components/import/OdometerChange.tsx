import type { ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Figure } from '@/components/common/Figure';
import { Icon } from '@/components/common/Icon';
import { Fill, Row } from '@/components/common/Row';
import { useFormatter } from '@/hooks/useFormatter';

interface OdometerChangeProps {
  beforeM: number;
  afterM: number;
  /** Explains the change, or why there is none. */
  note?: string;
}

/** A card with a vehicle's odometer before and after an import. */
export function OdometerChange({ beforeM, afterM, note }: OdometerChangeProps): ReactElement {
  const { formatOdometer } = useFormatter();
  return (
    <Card>
      <Row>
        <Fill>
          <Figure label="Odometer before" value={formatOdometer(beforeM)} />
        </Fill>
        <Icon name="arrow-right" color="onSurfaceVariant" />
        <Fill>
          <Figure label="Odometer after" value={formatOdometer(afterM)} />
        </Fill>
      </Row>
      {note && <AppText variant="secondary">{note}</AppText>}
    </Card>
  );
}

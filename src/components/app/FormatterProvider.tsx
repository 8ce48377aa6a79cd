import { type ReactElement, type ReactNode, useMemo } from 'react';
import { FormatterContext } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSettings';
import { createDateFormatter } from '@/lib/format/dateFormatter';
import { createNumberFormatter } from '@/lib/format/numberFormatter';

export function FormatterProvider({ children }: { children: ReactNode }): ReactElement {
  const { adapters } = useServices();
  const units = useSetting('units');
  const volumeUnit = useSetting('volumeUnit');
  const consumptionUnit = useSetting('consumptionUnit');
  const formatter = useMemo(() => {
    const locale = adapters.getLocale();
    return {
      ...createNumberFormatter(locale, { units, volumeUnit, consumptionUnit }),
      ...createDateFormatter(locale),
    };
  }, [adapters, units, volumeUnit, consumptionUnit]);

  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}

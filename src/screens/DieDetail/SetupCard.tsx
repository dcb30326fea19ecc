import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { ValueGrid } from '../../components/LabelledValue';
import type { Die } from '../../domain/records';
import { useAppStore } from '../../hooks/useAppStore';
import { formatDecimal, formatInteger } from '../../utils/numberFormat';
import { formatDayAndTime } from '../../utils/timeFormat';
import { formatFactorInputs } from './FactorCard';

export const SetupCard = observer(function SetupCard({
  die,
}: {
  die: Die;
}): ReactNode {
  const { stations, clock } = useAppStore();
  const { lubrication, heat } = formatFactorInputs(die);
  const valueByLabel = {
    Station: stations.findStation(die.stationId)?.name,
    Material: die.material || undefined,
    'Nominal strokes': formatInteger(die.nominalStrokes),
    Installed: formatDayAndTime(die.createdAt, clock.getNow()),
    'Working tonnage': `${formatDecimal(die.tonnage)} t`,
    'Rated tonnage': `${formatDecimal(die.ratedTonnage)} t`,
    'Die hardness': `${formatDecimal(die.dieHardnessHRC)} HRC`,
    'Wire hardness': `${formatDecimal(die.wireHardnessHRC)} HRC`,
    Lubrication: lubrication,
    Temperature: heat,
  };
  return (
    <Card title="Set-up">
      <ValueGrid
        items={Object.entries(valueByLabel).map(([label, value]) => ({
          label,
          value,
        }))}
      />
    </Card>
  );
});

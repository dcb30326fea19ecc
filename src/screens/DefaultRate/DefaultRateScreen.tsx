import { zodResolver } from '@hookform/resolvers/zod';
import { isMatch } from 'lodash-es';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { ActionButton } from '../../components/ActionButton';
import { SheetLayout } from '../../components/layout/SheetLayout';
import { RateFields } from '../../components/StationFields';
import { formatRate } from '../../data/labels';
import {
  getRateFormValues,
  rateFormSchema,
  type StationRate,
} from '../../domain/forms/stationForm';
import { useAppStore } from '../../hooks/useAppStore';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import type { ScreenProps } from '../../navigation/routes';
import type { RateScope } from '../../stores/StationStore';
import { formatCount } from '../../utils/numberFormat';

export function DefaultRateScreen({
  navigation,
}: ScreenProps<'DefaultRate'>): ReactNode {
  const { stations, feedback } = useAppStore();
  const form = useForm({
    resolver: zodResolver(rateFormSchema),
    defaultValues: getRateFormValues(stations.defaultRate),
  });
  const { closeSavedForm } = useDiscardGuard(form.formState.isDirty);

  const requestScope = async (rate: StationRate): Promise<RateScope | null> => {
    const differingCount = stations.sortedStations.filter(
      (station) => !isMatch(station, rate),
    ).length;
    if (differingCount === 0) {
      return 'newStations';
    }
    return feedback.requestChoice({
      title: 'Apply to existing stations?',
      message: `New stations start with ${formatRate(rate)}. Applying it to all also changes ${formatCount(differingCount, 'existing station')}.`,
      choices: [
        {
          label: 'Apply to all stations',
          value: 'allStations',
          variant: 'primary',
        },
        {
          label: 'New stations only',
          value: 'newStations',
          variant: 'outline',
        },
      ],
    });
  };

  const submitRate = useFormSubmit(form, async (rate) => {
    const scope = await requestScope(rate);
    if (scope) {
      await stations.saveDefaultRate(rate, scope);
      closeSavedForm('Default rate saved');
    }
  });

  return (
    <SheetLayout
      title="Default rate"
      subtitle="Prefills each new station"
      onClose={navigation.goBack}
      footer={<ActionButton label="Save defaults" onPress={submitRate} />}
    >
      <FormProvider {...form}>
        <RateFields />
      </FormProvider>
    </SheetLayout>
  );
}

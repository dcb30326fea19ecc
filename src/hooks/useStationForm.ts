import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import {
  createStationFormSchema,
  getRateFormValues,
  type StationFields,
  type StationFormValues,
} from '../domain/forms/stationForm';
import type { Station } from '../domain/records';
import { excludeById } from '../utils/recordLists';
import { useAppStore } from './useAppStore';

export type StationForm = UseFormReturn<
  StationFormValues,
  unknown,
  StationFields
>;

/** Returns the form that edits `station` or, without one, creates a station. */
export function useStationForm(station?: Station): StationForm {
  const { stations } = useAppStore();
  const otherStations = excludeById(stations.sortedStations, station?.id);
  return useForm({
    resolver: zodResolver(createStationFormSchema(otherStations)),
    defaultValues: {
      name: station?.name ?? '',
      ...getRateFormValues(station ?? stations.defaultRate),
    },
  });
}

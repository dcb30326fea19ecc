import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { fieldSchemas } from '../../domain/fieldSchemas';
import {
  type DieFormValues,
  loadInputSchema,
} from '../../domain/forms/dieForm';
import { spacing } from '../../theme/tokens';
import { Row } from '../Flex';
import { FieldFrame } from '../form/FieldFrame';
import { FieldRow } from '../form/FieldRow';
import { NumberField } from '../form/TextField';
import { useFormField } from '../form/useFormField';
import { SegmentedControl } from '../SegmentedControl';
import { SecondaryText, Typography } from '../Typography';
import { OverloadNotice } from '../wearNotices';
import { MaterialField } from './MaterialField';

const LUBE_GRADE_OPTIONS = [...fieldSchemas.lubeGrade.values].map((grade) => ({
  value: grade,
  label: String(grade),
}));

function LubeGradeField(): ReactNode {
  const { field } = useFormField(useFormContext<DieFormValues>(), 'lubeGrade');
  const label = 'Lubrication grade';
  return (
    <FieldFrame label={label}>
      <SegmentedControl
        label={label}
        options={LUBE_GRADE_OPTIONS}
        value={field.value}
        onChange={field.onChange}
      />
      <Row justify="space-between">
        <SecondaryText variant="caption">Poor</SecondaryText>
        <SecondaryText variant="caption">Excellent</SecondaryText>
      </Row>
    </FieldFrame>
  );
}

function LiveOverloadNotice(): ReactNode {
  const load = loadInputSchema.safeParse(useWatch()).data;
  return load && <OverloadNotice {...load} />;
}

/** A die's ratings and conditions, shared by the Die form and the Change form. */
export function DieSetupFields(): ReactNode {
  const form = useFormContext<DieFormValues>();
  return (
    <>
      <NumberField
        form={form}
        name="nominalStrokes"
        nextName="wireHardnessHRC"
        label="Nominal strokes"
        kind="integer"
      />

      <Typography variant="heading" style={styles.heading}>
        Material
      </Typography>
      <MaterialField />
      <FieldRow>
        <NumberField
          form={form}
          name="wireHardnessHRC"
          nextName="dieHardnessHRC"
          label="Wire hardness"
          kind="decimal"
          unit="HRC"
        />
        <NumberField
          form={form}
          name="dieHardnessHRC"
          nextName="tonnage"
          label="Die hardness"
          kind="decimal"
          unit="HRC"
          hint="Harder carbide: enter 70."
        />
      </FieldRow>

      <Typography variant="heading" style={styles.heading}>
        Running conditions
      </Typography>
      <FieldRow>
        <NumberField
          form={form}
          name="tonnage"
          nextName="ratedTonnage"
          label="Working tonnage"
          kind="decimal"
          unit="t"
        />
        <NumberField
          form={form}
          name="ratedTonnage"
          nextName="temperatureC"
          label="Rated tonnage"
          kind="decimal"
          unit="t"
        />
      </FieldRow>
      <LiveOverloadNotice />
      <LubeGradeField />
      <NumberField
        form={form}
        name="temperatureC"
        label="Operating temperature"
        kind="signed"
        unit="°C"
      />
    </>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: spacing.sm } });

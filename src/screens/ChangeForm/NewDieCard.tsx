import { isMatch, omit } from 'lodash-es';
import { type ReactNode, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { Card } from '../../components/Card';
import { DieSetupFields } from '../../components/dieFields/DieSetupFields';
import { LiveCombinedFactor } from '../../components/dieFields/LiveCombinedFactor';
import { StationField } from '../../components/dieFields/StationField';
import { Row } from '../../components/Flex';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { SecondaryText } from '../../components/Typography';
import type { ChangeFormValues } from '../../domain/forms/changeForm';
import { getDieFormValues } from '../../domain/forms/dieForm';
import type { Die } from '../../domain/records';
import { sizes, spacing } from '../../theme/tokens';

/** The "New die installed" switch, and the code and set-up of the new die. */
export function NewDieCard({ outgoingDie }: { outgoingDie: Die }): ReactNode {
  const form = useFormContext<ChangeFormValues>();
  const values = useWatch<ChangeFormValues>();
  const [isExpanded, setIsExpanded] = useState(false);
  const { code } = outgoingDie;
  const isSameSetup = isMatch(
    values,
    omit(getDieFormValues(outgoingDie), 'code'),
  );

  return (
    <Card>
      <SwitchField
        form={form}
        name="isNewDie"
        label="New die installed"
        description={
          values.isNewDie
            ? `Retires ${code}. The counter starts at 0.`
            : `${code} is refitted and keeps its counter.`
        }
      />
      {values.isNewDie && (
        <>
          <TextField
            form={form}
            name="code"
            label="New die code"
            autoCapitalize="characters"
          />
          <Row justify="space-between" style={styles.reviewRow}>
            <SecondaryText>
              {isSameSetup
                ? `Same set-up as ${code}`
                : `Set-up differs from ${code}`}
            </SecondaryText>
            {/* An edited set-up stays open, so its errors are never hidden. */}
            {isSameSetup && (
              <ActionButton
                label={isExpanded ? 'Hide' : 'Review'}
                trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
                variant="plain"
                size="small"
                isExpanded={isExpanded}
                onPress={() => setIsExpanded(!isExpanded)}
              />
            )}
          </Row>
          {isExpanded && (
            <>
              <StationField />
              <DieSetupFields />
              <LiveCombinedFactor />
            </>
          )}
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  reviewRow: {
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.xs,
    marginRight: -spacing.md,
  },
});

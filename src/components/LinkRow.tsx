import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorRole } from '../theme/palettes';
import { sizes, spacing } from '../theme/tokens';
import { joinNameParts } from '../utils/text';
import { Column, Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { TouchTarget } from './TouchTarget';
import { SecondaryText, Typography } from './Typography';

interface LinkRowProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Shown at the end of the row. */
  value?: string;
  /** Shown under the label. */
  description?: string;
  color?: ColorRole;
}

/** A row of a ListCard that opens a screen or starts an action. */
export function LinkRow({
  label,
  onPress,
  icon,
  value,
  description,
  color,
}: LinkRowProps): ReactNode {
  return (
    <TouchTarget
      label={joinNameParts(label, description, value)}
      onPress={onPress}
      style={styles.row}
    >
      <Row gap="md">
        {icon && <Icon name={icon} color={color} />}
        <Column fill>
          <Row wrap justify="space-between">
            <Typography color={color}>{label}</Typography>
            {value !== undefined && <SecondaryText>{value}</SecondaryText>}
          </Row>
          {description !== undefined && (
            <SecondaryText>{description}</SecondaryText>
          )}
        </Column>
        <Icon name="chevron-forward" size="small" color="textSecondary" />
      </Row>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.mainButton,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});

import type { ReactNode } from 'react';
import { Row } from './Flex';
import { Icon } from './Icon';
import { Typography } from './Typography';

/** An amber line in a die's row about its reading or the device clock. */
export function WarningLabel({ text }: { text: string }): ReactNode {
  return (
    <Row gap="xs">
      <Icon name="time-outline" size="small" color="watchText" />
      <Typography variant="label" color="watchText">
        {text}
      </Typography>
    </Row>
  );
}

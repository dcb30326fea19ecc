import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Flex';
import { Icon } from '../../components/Icon';
import { StackLayout } from '../../components/layout/ScreenLayout';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { RiskChip } from '../../components/RiskChip';
import { Typography } from '../../components/Typography';
import {
  CALCULATION_TOPICS,
  type HelpTopic,
  PRIVACY_TOPICS,
} from './helpTopics';

function renderTopic({ icon, title, paragraphs }: HelpTopic): ReactNode {
  return (
    <Card key={title}>
      <Row>
        <Icon name={icon} size="large" color="accent" />
        <Typography variant="heading">{title}</Typography>
      </Row>
      {paragraphs.map(({ text, state }) => (
        <Column key={text} gap="xs" align="flex-start">
          {state && <RiskChip state={state} />}
          <Typography>{text}</Typography>
        </Column>
      ))}
    </Card>
  );
}

export function CalculationHelpScreen(): ReactNode {
  return (
    <StackLayout title="How Headroom calculates">
      <ScrollBody>{CALCULATION_TOPICS.map(renderTopic)}</ScrollBody>
    </StackLayout>
  );
}

export function PrivacyScreen(): ReactNode {
  return (
    <StackLayout title="Privacy and version">
      <ScrollBody>{PRIVACY_TOPICS.map(renderTopic)}</ScrollBody>
    </StackLayout>
  );
}

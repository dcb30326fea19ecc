import type { PropsWithChildren, ReactNode } from 'react';
import { ListCard } from '../../components/Card';
import { Column } from '../../components/Flex';
import { GroupLabel } from '../../components/GroupLabel';

export function SettingsGroup({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <Column gap="sm">
      <GroupLabel text={title} />
      <ListCard>{children}</ListCard>
    </Column>
  );
}

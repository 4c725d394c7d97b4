import type { ReactElement } from 'react';
import { useAnnouncement } from '../lib/use-announcement';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

const KINDS = {
  info: { tone: 'blue', icon: 'information-circle' },
  success: { tone: 'brand', icon: 'checkmark-circle' },
  warning: { tone: 'amber', icon: 'warning' },
  error: { tone: 'red', icon: 'alert-circle' },
} as const;

export interface NoticeProps {
  kind: keyof typeof KINDS;
  text: string;
  action?: ButtonProps;
}

export function Notice({ kind, text, action }: NoticeProps): ReactElement {
  const { tone, icon } = KINDS[kind];
  useAnnouncement(kind === 'info' ? undefined : text);
  return (
    <Card tone={tone} role={kind === 'info' ? undefined : 'alert'}>
      <Row gap="sm" top>
        <Icon name={icon} ink={tone} size={20} />
        <Text variant="small">{text}</Text>
      </Row>
      {action && <Button kind="secondary" {...action} />}
    </Card>
  );
}

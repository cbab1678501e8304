import type { ReactElement } from 'react';

import type { AuditEvent, AuditEventType } from '@/src/domain/auditEvent';
import type { IconName } from '@/src/shared/atoms/Icon';
import { IconTile } from '@/src/shared/atoms/IconTile';

const TYPE_ICONS: Record<AuditEventType, IconName> = {
  register: 'add-circle-outline',
  reset: 'refresh-outline',
  receive: 'scan-outline',
  extract: 'download-outline',
  export: 'document-text-outline',
  upload: 'cloud-upload-outline',
  remove: 'trash-outline',
  settings: 'options-outline',
  signIn: 'log-in-outline',
  signOut: 'log-out-outline',
};

interface EventIconProps {
  event: Pick<AuditEvent, 'type' | 'outcome'>;
  size?: number;
}

export function EventIcon({ event, size }: EventIconProps): ReactElement {
  if (event.outcome === 'failure') {
    return <IconTile icon="alert-circle-outline" tone="alarm" size={size} />;
  }
  if (event.outcome === 'cancelled') {
    return <IconTile icon="close-circle-outline" tone="warning" size={size} />;
  }
  return <IconTile icon={TYPE_ICONS[event.type]} size={size} />;
}

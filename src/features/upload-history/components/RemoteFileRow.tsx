import type { ReactElement } from 'react';

import { IconTile } from '@/src/shared/atoms/IconTile';
import { FileButtons } from '@/src/shared/components/FileButtons';
import { ListRow } from '@/src/shared/components/ListRow';
import { FILE_KIND_ICONS } from '@/src/shared/components/UploadStateIcon';
import { useFormatters } from '@/src/shared/hooks/useFormatters';

import { useRemoteFileAction } from '../hooks/useRemoteFileAction';
import type { RemoteFile } from '../services/historyTypes';

export function RemoteFileRow({ file }: { file: RemoteFile }): ReactElement {
  const { formatByteSize, formatRelativeTime } = useFormatters();
  const open = useRemoteFileAction(file, 'open');
  const share = useRemoteFileAction(file, 'share');

  return (
    <ListRow
      leading={<IconTile icon={FILE_KIND_ICONS[file.kind]} />}
      title={`${file.kind} · ${formatByteSize(file.sizeBytes)}`}
      subtitle={formatRelativeTime(file.uploadedAt)}
      trailing={<FileButtons kind={file.kind} open={open} share={share} />}
    />
  );
}

import type { ReactNode } from 'react';

import { AlbumGrid } from './AlbumGrid';
import { PageFrame } from '../../components/PageFrame';
import { AccessGate } from '../../components/permissions/AccessGate';
import { NO_ACCESS_STATE } from '../../components/photos/photoStates';

export function PhotosPage(): ReactNode {
  return (
    <PageFrame title="Photos">
      <AccessGate permission="photos" pageId="photos" {...NO_ACCESS_STATE}>
        <AlbumGrid />
      </AccessGate>
    </PageFrame>
  );
}

import type { ReactElement } from 'react';

import type { CatalogRequest } from '../../domain/entities';
import { Badge } from '../common/Badge';

interface Props {
  status: CatalogRequest['status'];
}

export const CATALOG_STATUS_BADGES = {
  pending: { label: 'Pending', tone: 'accent', icon: 'clock-outline' },
  approved: { label: 'Approved', tone: 'neutral', icon: 'check', iconColor: 'success' },
  rejected: { label: 'Private', tone: 'neutral', icon: 'lock-outline' },
} as const;

export function CatalogStatusBadge({ status }: Props): ReactElement {
  return <Badge {...CATALOG_STATUS_BADGES[status]} style={{ alignSelf: 'center' }} />;
}

import { useTranslation } from 'react-i18next';

import { Badge } from '../display/Badge';
import { statusAppearances, type StatusKey } from './statusAppearances';

export function StatusBadge({ status }: { status: StatusKey }) {
  const { t } = useTranslation();
  return <Badge label={t(`status.${status}`)} {...statusAppearances[status]} />;
}

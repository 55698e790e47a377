import { useTranslation } from 'react-i18next';

import type { Option } from '@/components';

import { type Stage, STAGES } from '../stages';

export function useStageOptions(): Option<Stage>[] {
  const { t } = useTranslation();
  return STAGES.map((stage) => ({ value: stage, label: t(`status.lead.${stage}`) }));
}

import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import type { EventBriefing } from '@/api';
import { Notice, useFormatAllergens } from '@/components';

/** Renders nothing for an event without dietary notes. */
export function DietarySummary({ briefing }: { briefing: EventBriefing }) {
  const { t } = useTranslation();
  const formatAllergens = useFormatAllergens();
  const { dietaryNotes, matchCount, matchedAllergens, noteCount } = briefing;
  const otherNotes = [
    dietaryNotes && t('kitchen.clientSays', { note: dietaryNotes }),
    noteCount > matchCount && t('kitchen.notesToRead', { count: noteCount - matchCount }),
  ].filter(Boolean);
  return (
    <>
      {matchCount > 0 && (
        <Notice
          tone="danger"
          icon={TriangleAlert}
          message={t('kitchen.allergyAlerts', { count: matchCount, allergens: formatAllergens(matchedAllergens) })}
        />
      )}
      {otherNotes.length > 0 && <Notice tone="neutral" icon={MessageSquareText} message={otherNotes.join('\n')} />}
    </>
  );
}

import { LONGEST_PLACE_QUERY, type Place } from '@latchway/shared/contracts/places';
import { useState } from 'react';
import { Input } from '@/components/fields/text-field';
import { Sheet } from '@/components/sheet';
import { useTranslation } from '@/lib/text';
import { PlaceSuggestions } from './place-suggestions';

export function PasteLinkSheet({
  onFound,
  onClose,
}: {
  onFound: (place: Place) => void;
  onClose: () => void;
}) {
  const { t } = useTranslation('places');
  const [text, setText] = useState('');
  return (
    <Sheet visible anchored title={t('link.title')} message={t('link.message')} onClose={onClose}>
      <Input
        label={t('link.label')}
        kind="url"
        autoFocus
        maxLength={LONGEST_PLACE_QUERY}
        value={text}
        onChangeText={setText}
      />
      <PlaceSuggestions exactOnly text={text} onChoose={onFound} />
    </Sheet>
  );
}

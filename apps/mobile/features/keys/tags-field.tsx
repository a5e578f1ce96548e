import { MAX_TAGS } from '@latchway/shared/contracts/key-fields';
import X from 'lucide-react-native/icons/x';
import type { Control } from 'react-hook-form';
import { Button } from '@/components/button';
import { useField } from '@/components/fields/field-frame';
import { Input } from '@/components/fields/text-field';
import { Row, Stack } from '@/components/layout';
import { useTranslation } from '@/lib/text';
import { withTags, type KeyValues } from './key-values';

/** Each comma or Enter turns what was typed into a tag. What is left typed counts on saving. */
export function TagsField({ control }: { control: Control<KeyValues> }) {
  const { t } = useTranslation('keys');
  const tags = useField({ control, name: 'tags' });
  const draft = useField({ control, name: 'tagDraft' });
  const list = tags.value as string[];

  const type = (text: string) => {
    const end = text.lastIndexOf(',');
    if (end >= 0) tags.onChange(withTags(list, text.slice(0, end)));
    draft.onChange(text.slice(end + 1).trimStart());
  };

  return (
    <Stack gap="sm">
      <Input
        label={t('fields.tags')}
        hint={t('hints.tags', { max: MAX_TAGS })}
        error={tags.error}
        value={draft.value as string}
        maxLength={40}
        autoCapitalize="none"
        blurOnSubmit={false}
        onChangeText={type}
        onSubmitEditing={() => type(`${draft.value},`)}
      />
      {list.length > 0 && (
        <Row gap="sm" wrap>
          {list.map((tag) => (
            <Button
              key={tag}
              compact
              variant="secondary"
              icon={X}
              label={tag}
              spokenLabel={t('removeTag', { tag })}
              onPress={() => tags.onChange(list.filter((other) => other !== tag))}
            />
          ))}
        </Row>
      )}
    </Stack>
  );
}

import { updateProfile } from '@latchway/shared/contracts/account';
import { LANGUAGES } from '@latchway/shared/contracts/vocabulary';
import { RadioList } from '@/components/fields/choice-field';
import { Screen } from '@/components/screen';
import { toast } from '@/components/toast';
import { useAction } from '@/lib/api';
import { chooseLanguage, currentLanguage, LANGUAGE_NAMES, useTranslation } from '@/lib/text';

export function LanguageScreen() {
  const { t } = useTranslation('account');
  const update = useAction(updateProfile, {
    onSuccess: ({ language }) =>
      chooseLanguage(language).catch(() => toast.error(t('core:noConnection'))),
  });
  return (
    <Screen title={t('language.title')} subtitle={t('language.message')} back="/account">
      <RadioList
        label={t('language.title')}
        options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
        value={(update.isPending && update.variables.language) || currentLanguage()}
        onChange={(language) => update.mutate({ language })}
      />
    </Screen>
  );
}

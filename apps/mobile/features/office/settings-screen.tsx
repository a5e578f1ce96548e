import { getOfficeChoices, updateOffice, type Office } from '@latchway/shared/contracts/office';
import { useWatch } from 'react-hook-form';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { ChoiceField } from '@/components/fields/choice-field';
import { DateTimeField } from '@/components/fields/date-time-field';
import { SwitchField } from '@/components/fields/switch-field';
import { TextField } from '@/components/fields/text-field';
import { Columns, Section, Stack } from '@/components/layout';
import { Screen } from '@/components/screen';
import { useIsDesk } from '@/components/theme';
import { toast } from '@/components/toast';
import { useCall } from '@/lib/api';
import { useCallForm } from '@/lib/forms';
import { useTranslation } from '@/lib/text';
import { ChasePreview } from './chase-preview';
import { StaffSection } from './staff-section';

const SUGGESTED_QUIET_HOURS = { from: '20:00', to: '08:00' };

const valuesOf = ({
  name,
  country,
  timezone,
  chaseTemplate,
  reminderHours,
  quietHours,
}: Office) => ({
  name,
  country,
  timezone,
  chaseTemplate,
  reminderHours,
  isQuiet: quietHours !== null,
  quietHours: quietHours ?? SUGGESTED_QUIET_HOURS,
});

export function SettingsScreen({ office }: { office: Office }) {
  const { t } = useTranslation('office');
  const isDesk = useIsDesk();
  const choices = useCall(getOfficeChoices, {}, { live: false }).data;
  const form = useCallForm<typeof updateOffice, ReturnType<typeof valuesOf>>(updateOffice, {
    defaultValues: valuesOf(office),
    toInput: ({ isQuiet, quietHours, ...rest }) => ({
      ...rest,
      quietHours: isQuiet ? quietHours : null,
    }),
    onSuccess: (saved) => {
      form.reset(valuesOf(saved));
      toast.success(t('saved'));
    },
  });
  const { control, formState } = form;
  const [name, template, isQuiet] = useWatch({
    control,
    name: ['name', 'chaseTemplate', 'isQuiet'],
  });
  const countries =
    choices?.countries.map(({ code, name }) => ({ value: code, label: name })) ?? [];
  const timezones = [...new Set([office.timezone, ...(choices?.timezones ?? [])])].map((value) => ({
    value,
    label: value.replaceAll('_', ' '),
  }));
  const refusal = <Banner tone="danger" message={form.reason} />;
  const save = (
    <Button compact={isDesk} label={t('save')} loading={form.isSending} onPress={form.submit} />
  );

  return (
    <Screen
      wide
      title={t('title')}
      back={!isDesk && '/home'}
      unsaved={formState.isDirty}
      actions={isDesk && save}
      footer={
        !isDesk && (
          <>
            {refusal}
            {save}
          </>
        )
      }
    >
      {isDesk && refusal}
      <Columns gap="xxl">
        <Stack gap="xxl">
          <StaffSection />
          <Section title={t('details')} gap="lg">
            <TextField control={control} name="name" label={t('name')} />
            <ChoiceField
              control={control}
              name="country"
              look="select"
              label={t('country')}
              hint={t('countryHint')}
              options={countries}
            />
            <ChoiceField
              control={control}
              name="timezone"
              look="select"
              label={t('timezone')}
              options={timezones}
            />
          </Section>
        </Stack>
        <Section title={t('reminders')} hint={t('remindersHint')} gap="lg">
          <TextField
            control={control}
            name="reminderHours"
            kind="number"
            label={t('reminderHours')}
            hint={t('reminderHoursHint')}
          />
          <TextField
            control={control}
            name="chaseTemplate"
            multiline
            label={t('chase.label')}
            hint={t('chase.hint')}
          />
          <ChasePreview officeName={name} template={template} />
          <SwitchField
            control={control}
            name="isQuiet"
            label={t('quiet.label')}
            hint={t('quiet.hint')}
          />
          {isQuiet && (
            <Columns gap="lg">
              <DateTimeField
                control={control}
                name="quietHours.from"
                mode="time"
                label={t('quiet.from')}
              />
              <DateTimeField
                control={control}
                name="quietHours.to"
                mode="time"
                label={t('quiet.to')}
              />
            </Columns>
          )}
        </Section>
      </Columns>
    </Screen>
  );
}

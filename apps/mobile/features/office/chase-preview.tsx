import { officeSettings } from '@latchway/shared/contracts/office';
import { describeIssue } from '@latchway/shared/contracts/validation';
import { fillChaseTemplate, measureSms } from '@latchway/shared/rules/chase-template';
import { Banner } from '@/components/banner';
import { Card } from '@/components/card';
import { Stack } from '@/components/layout';
import { Text } from '@/components/text';
import { serverUrl } from '@/lib/api';
import { t as translate, useTranslation } from '@/lib/text';

const WIDE_CHARACTERS_SHOWN = 5;
/** As long as the real link to the reply page, which ends every chase message. */
const EXAMPLE_LINK = `${serverUrl}/r/${'x'.repeat(38)}`;

/** The text as a contact would get it, and how many messages it is billed as. */
export function ChasePreview({ officeName, template }: { officeName: string; template: string }) {
  const { t } = useTranslation('office');
  const example = {
    name: t('chase.example.name'),
    key: t('chase.example.key'),
    due: t('chase.example.due'),
  };
  const text = `${officeName}: ${fillChaseTemplate(template.trim(), example)} ${t('chase.example.reply')} ${EXAMPLE_LINK}`;
  const { length, segments, wideCharacters } = measureSms(text);
  const issue = officeSettings.shape.chaseTemplate.safeParse(template, { reportInput: true }).error
    ?.issues[0];

  return (
    <Stack gap="sm">
      <Card tone="info" soft gap="xs">
        <Text variant="label" tone="muted">
          {t('chase.preview')}
        </Text>
        <Text>{text}</Text>
        <Text variant="small" tone="muted">
          {t('chase.length', { length, count: segments })}
        </Text>
      </Card>
      {issue && <Banner tone="warning" message={describeIssue(issue, translate)} />}
      {wideCharacters.length > 0 && (
        <Banner
          message={t('chase.wide', {
            characters: wideCharacters.slice(0, WIDE_CHARACTERS_SHOWN).join(' '),
          })}
        />
      )}
    </Stack>
  );
}

import { officeSettings } from '@latchway/shared/contracts/office';
import { describeIssue } from '@latchway/shared/contracts/validation';
import {
  fillChaseTemplate,
  measureSms,
  withPlainPunctuation,
} from '@latchway/shared/rules/chase-template';
import { Banner } from '@/components/banner';
import { Card } from '@/components/card';
import { Stack } from '@/components/layout';
import { Text } from '@/components/text';
import { serverUrl } from '@/lib/api';
import { t as translate, useTranslation } from '@/lib/text';

const WIDE_CHARACTERS_SHOWN = 5;
/** Every chase message ends with a link to the reply page. Its token is counted but not shown. */
const TOKEN_LENGTH = 38;

/** The text as a contact would get it, and how many messages it is billed as. */
export function ChasePreview({ officeName, template }: { officeName: string; template: string }) {
  const { t } = useTranslation('office');
  const example = {
    name: t('chase.example.name'),
    key: t('chase.example.key'),
    due: t('chase.example.due'),
  };
  const text = withPlainPunctuation(
    `${officeName}: ${fillChaseTemplate(template.trim(), example)} ${t('chase.example.reply')} ${serverUrl}/r/`,
  );
  const { length, segments, wideCharacters } = measureSms(text + 'x'.repeat(TOKEN_LENGTH));
  const issue = officeSettings.shape.chaseTemplate.safeParse(template, { reportInput: true }).error
    ?.issues[0];

  return (
    <Stack gap="sm">
      <Card tone="info" soft gap="xs">
        <Text variant="label" tone="muted">
          {t('chase.preview')}
        </Text>
        <Text>{text}…</Text>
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
